import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Skips the screens lower in the stack, which stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Rejects unless `text` becomes visible. */
export function expectText(page: Page, text: string | RegExp) {
  return getVisibleText(page, text).waitFor();
}

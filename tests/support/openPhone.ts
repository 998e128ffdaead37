import { createDevice, launchChromium, openApp, type DeviceOptions } from '~/dev/browser/preview';

import { addCleanup } from './cleanups';

// The first page of a run waits for Metro to bundle the app.
jest.setTimeout(400_000);

/**
 * Opens the dev entry on a simulated phone with empty storage. Each call is another device. An
 * uncaught error in the page fails the test.
 */
export async function openPhone({ url, ...options }: DeviceOptions & { url?: string } = {}) {
  const uncaughtErrors: Error[] = [];
  addCleanup(() => expect(uncaughtErrors).toEqual([]));
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  const page = await createDevice(browser, options);
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await openApp(page, url);
  return page;
}

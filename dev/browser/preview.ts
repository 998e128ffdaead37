import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import type { Language } from '~/contracts/language';
import type { LaunchOptions } from '~/dev/services/launchOptions';
import { findOnPath, requireProgram } from '~/dev/stack/prerequisites';

import { getBundleUrl, PREVIEW_URL } from './previewBundle';

const LOAD_TIMEOUT_MS = 120_000;
// The Functions emulator starts a process for each concurrent call, which is slow under load.
const ACTION_TIMEOUT_MS = 60_000;
const LOCALES: Record<Language, string> = { en: 'en-US', tr: 'tr-TR' };

export interface DeviceOptions {
  language?: Language;
  launchOptions?: LaunchOptions;
  localStorage?: Record<string, string>;
  contextOptions?: BrowserContextOptions;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    // The headless shell draws no browser window around a page, so it starts faster.
    executablePath:
      process.env.CHROMIUM_PATH ??
      findOnPath('chromium-headless-shell') ??
      requireProgram('chromium'),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
  });
}

/** A blank page in a browser context of its own: one simulated phone with its own storage. */
export async function createDevice(browser: Browser, options: DeviceOptions = {}): Promise<Page> {
  const { language = 'en', launchOptions, localStorage = {}, contextOptions } = options;
  const url = await getBundleUrl();
  const entries = Object.entries(localStorage).map(([name, value]) => ({ name, value }));

  const context = await browser.newContext({
    baseURL: PREVIEW_URL,
    locale: LOCALES[language],
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage: entries }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const optionsJson = JSON.stringify({ isPanelHidden: true, ...launchOptions });
  await context.addInitScript(`globalThis.sitepanoLaunchOptions = ${optionsJson};`);

  const page = await context.newPage();
  await page.route(/\/dev\/index\.tsx\.bundle/, (route) => route.continue({ url }));
  // Leaves Fast Refresh unconnected.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  return page;
}

/** Loads the app at the route `url` and waits for its first text. */
export async function openApp(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await page.getByText(/\S/).first().waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS });
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import type { Language } from '~/contracts/language';
import { getServiceUrl, LOOPBACK_HOST } from '~/dev/ports';
import type { LaunchOptions } from '~/dev/services/launchOptions';
import { SetupError } from '~/dev/stack/devService';
import { findOnPath, requireProgram } from '~/dev/stack/prerequisites';

const PREVIEW_URL = getServiceUrl('metro');
const LOAD_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 30_000;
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

let bundleUrl: Promise<string> | undefined;

async function fetchBundle(): Promise<Buffer> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), PREVIEW_URL));
  if (!response.ok) {
    const { message }: { message: string } = await response.json();
    throw new SetupError(`Metro cannot bundle the app:\n${message}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Serves one copy of the bundle to all pages, so that an edit does not change the app mid-run. */
async function serveBundle(): Promise<string> {
  const bundle = await fetchBundle();
  const server = createServer((_, response) => {
    response.writeHead(200, {
      'Content-Type': 'text/javascript; charset=utf-8',
      Connection: 'close',
    });
    response.end(bundle);
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

/** A blank page in a browser context of its own: one simulated phone with its own storage. */
export async function createDevice(browser: Browser, options: DeviceOptions = {}): Promise<Page> {
  const { language = 'en', launchOptions, localStorage = {}, contextOptions } = options;
  const url = await (bundleUrl ??= serveBundle());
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

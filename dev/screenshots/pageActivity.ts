import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Request } from 'playwright-core';

import { getFunctionUrl, getServiceUrl } from '~/dev/ports';

import type { Scenario } from './scenario';

const REQUEST_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const DOM_TIMEOUT_MS = 2500;

export async function injectFunctionFaults(page: Page, { functionFaults = {} }: Scenario) {
  for (const [functionName, code] of Object.entries(functionFaults)) {
    await page.route(getFunctionUrl(functionName), async (route) => {
      if (code === 'pending') return;
      const json = { error: { status: 'FAILED_PRECONDITION', message: code, details: { code } } };
      // A streaming call reads its error from a server-sent event.
      const isStream = route.request().headers().accept === 'text/event-stream';
      await route.fulfill(
        isStream ? { body: `data: ${JSON.stringify(json)}\n\n` } : { status: 400, json }
      );
    });
  }
}

/** Returns a function that waits until the page's calls have ended and its DOM is stable. */
export function trackActivity(page: Page, { functionFaults = {} }: Scenario) {
  const faultUrls = Object.keys(functionFaults).map(getFunctionUrl);
  const openRequests = new Set<Request>();
  page.on('request', (request) => {
    // Firestore keeps its listen request open.
    const url = request.url();
    if (faultUrls.includes(url) || url.startsWith(getServiceUrl('firestore'))) return;
    openRequests.add(request);
  });
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));

  return async function waitUntilIdle(quietMs: number): Promise<void> {
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    do {
      while (openRequests.size > 0 && Date.now() < deadlineMs) await sleep(POLL_INTERVAL_MS);
      await page.evaluate(`pageScripts.waitForStableDom(${quietMs}, ${DOM_TIMEOUT_MS})`);
    } while (openRequests.size > 0 && Date.now() < deadlineMs);
  };
}

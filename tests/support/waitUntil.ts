import { sleep } from '~/lib/time/sleep';

const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 20;

/** Resolves to the result of `check` once it stops throwing. */
export async function waitUntil(check) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

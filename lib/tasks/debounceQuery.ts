import { AppError } from '~/contracts/errors';
import { sleep } from '~/lib/time/sleep';

const SEARCH_DEBOUNCE_MS = 350;

/** Await it first in a search's `queryFn`. The next keystroke aborts `signal`, so a word costs one request. */
export async function debounceQuery(signal: AbortSignal): Promise<void> {
  await sleep(SEARCH_DEBOUNCE_MS);
  if (signal.aborted) throw new AppError('cancelled', 'The search text changed.');
}

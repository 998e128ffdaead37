const WINDOW_MS = 60_000;

/**
 * Counts each user's calls in fixed one-minute windows. The counts live in the instance's memory,
 * so that the functions store nothing; `maxInstances` bounds the total.
 */
export function createRateLimiter(maxCallsPerMinute: number, getTimeMs: () => number = Date.now) {
  const callCounts = new Map<string, number>();
  let windowStartMs = getTimeMs();

  return function tryAcquire(uid: string): boolean {
    if (getTimeMs() - windowStartMs >= WINDOW_MS) {
      callCounts.clear();
      windowStartMs = getTimeMs();
    }
    const callCount = (callCounts.get(uid) ?? 0) + 1;
    callCounts.set(uid, callCount);
    return callCount <= maxCallsPerMinute;
  };
}

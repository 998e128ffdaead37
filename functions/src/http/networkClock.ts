// While a page is parsed, no socket of the process is read. Counting that time would report a fast
// site as timing out, so request timeouts run on a clock that stops meanwhile.
let blockedMs = 0;

export function getNetworkTimeMs(): number {
  return performance.now() - blockedMs;
}

export function runWithClockStopped<Result>(run: () => Result): Result {
  const startMs = performance.now();
  try {
    return run();
  } finally {
    blockedMs += performance.now() - startMs;
  }
}

/** Returns the function that cancels the timeout. */
export function setNetworkTimeout(onTimeout: () => void, timeoutMs: number): () => void {
  const endMs = getNetworkTimeMs() + timeoutMs;
  let timer = setTimeout(checkTime, timeoutMs);

  function checkTime() {
    const remainingMs = endMs - getNetworkTimeMs();
    if (remainingMs > 0) timer = setTimeout(checkTime, remainingMs);
    else onTimeout();
  }

  return () => clearTimeout(timer);
}

const cleanups: (() => unknown)[] = [];

/** Registers `cleanUp` to run after the current test. Later registrations run first. */
export function addCleanup(cleanUp: () => unknown): void {
  cleanups.push(cleanUp);
}

/** Runs every cleanup, also after one has thrown. */
export async function runCleanups(): Promise<void> {
  const cleanUp = cleanups.pop();
  if (!cleanUp) return;
  try {
    await cleanUp();
  } finally {
    await runCleanups();
  }
}

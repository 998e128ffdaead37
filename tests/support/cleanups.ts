const cleanups: (() => unknown)[] = [];

/** Registers `cleanUp` to run after the current test. Later registrations run first. */
export function addCleanup(cleanUp: () => unknown): void {
  cleanups.push(cleanUp);
}

export async function runCleanups(): Promise<void> {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
}

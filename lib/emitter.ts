/** Adds a listener and returns the function that removes it. */
export type Subscribe = (listener: () => void) => () => void;

export function createEmitter(): { subscribe: Subscribe; emit: () => void } {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit() {
      for (const listener of [...listeners]) listener();
    },
  };
}

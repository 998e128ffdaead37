import { createContext, use, type ReactNode } from 'react';

const SyncContext = createContext({ hasBlockingError: false });

export function SyncProvider({ children }: { children: ReactNode }) {
  return children;
}

export function useSyncStatus(): { hasBlockingError: boolean } {
  return use(SyncContext);
}

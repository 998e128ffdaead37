import { useQuery } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';

import { readTierState, type StoredTierState } from '~/lib/billing/assertAllowed';
import { isSiteReadOnly } from '~/lib/billing/limits';
import { useEntitlementVerification } from '~/lib/billing/useStore';
import { getDatabaseQueryOptions } from '~/lib/database/databaseQueries';

import { useRuntime } from './RuntimeContext';

const EntitlementContext = createContext<StoredTierState | null>(null);

/** Renders its children once the stored entitlement is read, so no screen shows the wrong tier. */
export function EntitlementProvider({ children }: { children: ReactNode }) {
  const { database } = useRuntime();
  const { data: tierState } = useQuery(
    getDatabaseQueryOptions(['tierState'], () => readTierState(database))
  );
  useEntitlementVerification();

  if (!tierState) return null;
  return <EntitlementContext value={tierState}>{children}</EntitlementContext>;
}

export function useEntitlement(): StoredTierState {
  const entitlement = use(EntitlementContext);
  if (!entitlement) throw new Error('useEntitlement was called outside EntitlementProvider.');
  return entitlement;
}

export function useIsSiteReadOnly(siteId: string): boolean {
  return isSiteReadOnly(useEntitlement(), siteId);
}

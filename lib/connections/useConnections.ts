import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import {
  findConnection,
  listConnections,
  listPropertyLinks,
  type Connection,
} from './connectionStore';
import { listLinkCandidates } from './linkAttemptStore';
import { fetchProperties, linkMatchingProperties } from './propertyLinks';

export function useConnections() {
  return useDatabaseQuery(['connections'], listConnections);
}

/** Undefined while loading, and null if no connection has this id. */
export function useConnection(connectionId = '') {
  return useDatabaseQuery(['connection', connectionId], (database) =>
    findConnection(database, connectionId)
  );
}

/** The links of one site, or of all sites. */
export function usePropertyLinks(siteId?: string) {
  return useDatabaseQuery(['propertyLinks', siteId ?? null], (database) =>
    listPropertyLinks(database, siteId)
  );
}

/** Asks the engine each time: the user may have just verified a property there. */
export function useProperties(connection: Connection) {
  const runtime = useRuntime();
  return useQuery({
    // A reconnect changes `connectedAtMs`, and may have changed the account.
    queryKey: ['properties', connection.id, connection.connectedAtMs],
    queryFn: () => fetchProperties(runtime, connection.id),
    enabled: connection.status === 'active',
  });
}

/** Mounted once. Runs `linkMatchingProperties` while a site or a connection is untried. */
export function useAutomaticLinking(): void {
  const runtime = useRuntime();
  const candidates = useDatabaseQuery(['linkCandidates'], listLinkCandidates);
  useForegroundEffect(
    useCallback(() => candidates?.length && linkMatchingProperties(runtime), [runtime, candidates])
  );
}

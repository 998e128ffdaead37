import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useIsOnline } from '~/lib/network/useIsOnline';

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
    queryKey: ['properties', connection.id],
    queryFn: () => fetchProperties(runtime, connection.id),
    enabled: connection.status === 'active',
  });
}

/** Mounted once. Runs `linkMatchingProperties` when a site or a connection appears. */
export function useAutomaticLinking(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const candidates = useDatabaseQuery(['linkCandidates'], listLinkCandidates);
  useEffect(() => {
    if (isOnline && candidates?.length) void linkMatchingProperties(runtime);
  }, [runtime, isOnline, candidates]);
}

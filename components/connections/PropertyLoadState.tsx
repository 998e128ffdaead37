import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { getErrorCode } from '~/contracts/errors';
import type { Connection } from '~/lib/connections/connectionStore';

import { ConnectionBanner } from './ReconnectBanner';

interface PropertyLoadStateProps {
  connection: Connection;
  query: UseQueryResult<unknown>;
}

/** What a list of an account's properties shows until it has them. */
export function PropertyLoadState({ connection, query }: PropertyLoadStateProps) {
  if (connection.status !== 'active') return <ConnectionBanner connection={connection} />;
  if (query.error && !query.isFetching) {
    return <ErrorBanner errorCode={getErrorCode(query.error)} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <ListSkeleton rowCount={4} /> : null;
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { RuntimeContext } from '~/contexts/RuntimeContext';
import { reloadQueriesOnCommit } from '~/lib/database/databaseQueries';
import { createRuntime } from '~/lib/services/runtime';
import type { Services } from '~/lib/services/services';

import { ErrorScreen } from './ErrorScreen';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the database, and renders its children once that has worked. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const queryClient = useQueryClient();
  const {
    data: runtime,
    error,
    refetch,
  } = useQuery({
    queryKey: ['runtime'],
    async queryFn() {
      const runtime = await createRuntime(services);
      // Subscribed here and not in an effect, so that no commit by a child's effect is missed.
      reloadQueriesOnCommit(runtime.database, queryClient);
      return runtime;
    },
    staleTime: 'static',
    structuralSharing: false,
  });

  useEffect(() => () => void runtime?.tasks.cancelAll(), [runtime]);

  if (error) return <ErrorScreen error={error} retry={refetch} />;
  if (!runtime) return null;
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

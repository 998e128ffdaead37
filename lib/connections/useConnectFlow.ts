import { router, type Href } from 'expo-router';

import { useRuntime } from '~/contexts/RuntimeContext';
import type { Engine } from '~/contracts/engine';
import type { OAuthEngine } from '~/contracts/oauth';
import { useLimitGate } from '~/lib/billing/useLimitGate';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import type { Connection } from './connectionStore';
import { connectWithOAuth } from './connectWithOAuth';
import type { ConnectPurpose } from './manageConnections';

export function getRouteAfterConnect(connectionId: string, { siteId, next }: ConnectPurpose): Href {
  if (siteId) return { pathname: '/sites/[siteId]/link', params: { siteId, connectionId } };
  if (next === 'import') return { pathname: '/sites/import', params: { connectionId } };
  return { pathname: '/settings/connections/[connectionId]', params: { connectionId } };
}

/** Adds an account and opens the next screen through `navigate`. */
export function useConnectFlow(purpose: ConnectPurpose, navigate: (href: Href) => void) {
  const runtime = useRuntime();
  const runIfAllowed = useLimitGate();
  const signIn = useExclusiveMutation({
    mutationFn: (engine: OAuthEngine) => connectWithOAuth(runtime, engine, purpose),
  });
  const openAccount = (connectionId: string) =>
    navigate(getRouteAfterConnect(connectionId, purpose));

  function connect(engine: Engine) {
    if (signIn.isPending) return;
    runIfAllowed({ type: 'addConnection' }, () => {
      if (engine === 'bing') navigate({ pathname: '/connect/bing', params: purpose });
      else signIn.mutate(engine, { onSuccess: openAccount });
    });
  }

  return { connect, openAccount, pendingEngine: signIn.isPending ? signIn.variables : null };
}

/** Renews a connection's credentials and keeps its links. */
export function useReconnect({ id: connectionId, engine }: Connection) {
  const runtime = useRuntime();
  const signIn = useExclusiveMutation({
    mutationFn: (oauthEngine: OAuthEngine) =>
      connectWithOAuth(runtime, oauthEngine, { connectionId }),
  });

  function reconnect() {
    if (engine === 'bing') router.navigate({ pathname: '/connect/bing', params: { connectionId } });
    else signIn.mutate(engine);
  }

  return { reconnect, isReconnecting: signIn.isPending };
}

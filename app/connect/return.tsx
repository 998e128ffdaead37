import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useRuntime } from '~/contexts/RuntimeContext';
import { getErrorCode } from '~/contracts/errors';
import { finishOAuth, type OAuthReturn } from '~/lib/connections/finishOAuth';
import { getRouteAfterConnect } from '~/lib/connections/useConnectFlow';
import { goBack } from '~/lib/navigation/goBack';

/** Finishes a sign-in whose return link arrived with no browser session waiting for it. */
export default function OAuthReturnScreen() {
  const { t } = useTranslation('connections');
  const runtime = useRuntime();
  const { code = '', returnedState = '', error = '' } = useLocalSearchParams<OAuthReturn>();
  const { mutate: finish } = useMutation({
    mutationFn: (oauthReturn: OAuthReturn) => finishOAuth(runtime, oauthReturn),
  });

  useEffect(() => {
    finish(
      { code, returnedState, error },
      {
        onSuccess: ({ connectionId, options }) =>
          openOverDashboard(getRouteAfterConnect(connectionId, options)),
        onError(failure) {
          if (getErrorCode(failure) === 'cancelled') goBack();
          else openOverDashboard('/settings/connections');
        },
      }
    );
  }, [finish, code, returnedState, error]);

  return (
    <Screen title={t('title')} hero={<Hero headline={t('finishingSignIn')} />}>
      <ListSkeleton />
    </Screen>
  );
}

/** After a cold start this is the only screen, and the back button needs one to return to. */
function openOverDashboard(href: Href) {
  router.dismissTo('/');
  router.navigate(href);
}

import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { DisconnectedBanner } from '~/components/search/DisconnectedBanner';
import { RefreshErrorBanner } from '~/components/search/RefreshErrorBanner';
import { Banner } from '~/components/ui/Banner';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { isReconnectError } from '~/lib/connections/callWithCredentials';
import type { KeywordListState } from '~/lib/keywords/useKeywordList';
import { useIsOnline } from '~/lib/network/useIsOnline';

interface KeywordNoticesProps {
  siteId: string;
  state: KeywordListState;
}

/** The one reason why the figures below are not being updated, if there is one. */
export function KeywordNotices({ siteId, state }: KeywordNoticesProps) {
  const { t } = useTranslation('keywords');
  const isReadOnly = useIsSiteReadOnly(siteId);
  const isOnline = useIsOnline();
  const { list, link, engine, refreshState, refresh } = state;

  if (isReadOnly) return <ReadOnlyBanner siteId={siteId} />;
  if (!isOnline) return <OfflineBanner />;
  if (!list?.keywords.length) return null;

  if (!link && list.keywordWindow) return <DisconnectedBanner siteId={siteId} engine={engine} />;
  if (!link) {
    return (
      <Banner
        icon={Plug}
        tone="accent"
        title={t('notConnected.title')}
        message={t('notConnected.message')}
        action={{
          label: t('notConnected.action'),
          onPress: () => router.navigate({ pathname: '/connect', params: { siteId } }),
        }}
      />
    );
  }
  if (link.status !== 'active') return <ReconnectBanner siteId={siteId} />;
  if (refreshState.status === 'failed' && !isReconnectError(refreshState.errorCode)) {
    return (
      <RefreshErrorBanner
        link={link}
        errorCode={refreshState.errorCode}
        onRetry={() => void refresh()}
      />
    );
  }
  return null;
}

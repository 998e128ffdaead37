import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';

import { DisconnectedBanner } from '~/components/search/DisconnectedBanner';
import { RefreshStatusBanner } from '~/components/search/RefreshStatusBanner';
import { Banner } from '~/components/ui/Banner';
import { useSite } from '~/contexts/SiteContext';
import type { KeywordListState } from '~/lib/keywords/useKeywordList';

export function KeywordBanner({ state }: { state: KeywordListState }) {
  return (
    <RefreshStatusBanner
      link={state.link}
      refreshState={state.refreshState}
      onRetry={state.refresh}
      unlinkedContent={<UnlinkedBanner state={state} />}
    />
  );
}

function UnlinkedBanner({ state: { list, engine } }: { state: KeywordListState }) {
  const { t } = useTranslation('keywords');
  const siteId = useSite().id;

  if (!list?.keywords.length) return null;
  if (list.keywordWindow) return <DisconnectedBanner siteId={siteId} engine={engine} />;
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

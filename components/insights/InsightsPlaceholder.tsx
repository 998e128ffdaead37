import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useSite } from '~/contexts/SiteContext';
import type { SiteInsights } from '~/lib/insights/useInsights';
import { useIsOnline } from '~/lib/network/useIsOnline';

import { InsightsBanner } from './InsightsBanner';

/** What a screen of insights shows while the site has none stored. */
export function InsightsPlaceholder({ state }: { state: SiteInsights }) {
  const { t } = useTranslation(['insights', 'connections']);
  const params = { siteId: useSite().id, engine: 'google' };
  const isOnline = useIsOnline();

  if (!state.isLoaded || state.isAwaitingInsights) return <ListSkeleton rowCount={6} />;
  // The offline banner would refer to saved results, and there are none.
  if (state.link && !isOnline) return <ErrorBanner errorCode="offline" />;
  if (state.link) return <InsightsBanner state={state} />;
  return (
    <EmptyState icon={ChartLine} title={t('needsGoogle.title')} message={t('needsGoogle.message')}>
      <Button
        label={t('connections:connect.google')}
        onPress={() => router.navigate({ pathname: '/connect', params })}
      />
    </EmptyState>
  );
}

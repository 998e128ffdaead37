import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useSite } from '~/contexts/SiteContext';
import type { SiteInsights } from '~/lib/insights/useInsights';

/** What a screen of insights shows while the site has none stored. */
export function InsightsPlaceholder({ state }: { state: SiteInsights }) {
  const { t } = useTranslation(['insights', 'connections']);
  const params = { siteId: useSite().id, engine: 'google' };
  if (!state.isRead || state.isFetchingFirst) return <ListSkeleton rowCount={6} />;
  if (state.activeLink) {
    return <ErrorBanner errorCode={state.errorCode ?? 'offline'} onRetry={state.refresh} />;
  }
  return (
    <EmptyState icon={ChartLine} title={t('needsGoogle.title')} message={t('needsGoogle.message')}>
      <Button
        label={t('connections:connect.google')}
        onPress={() => router.navigate({ pathname: '/connect', params })}
      />
    </EmptyState>
  );
}

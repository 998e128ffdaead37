import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { Banner } from '~/components/ui/Banner';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { useRefreshErrorCode } from '~/lib/search/useSearchRefresh';
import type { SiteSearch } from '~/lib/search/useSiteSearch';

/** Why the figures on screen are not current. They stay visible below. */
export function OverviewBanners({ search }: { search: SiteSearch }) {
  const { t } = useTranslation(['search', 'common']);
  const site = useSite();
  const [staleEngine] = search.view?.isStale ? search.view.engines : [];

  return (
    <>
      <OfflineBanner />
      <ReadOnlyBanner siteId={site.id} />
      <ReconnectBanner siteId={site.id} />
      {search.viewLinks.map((link) => (
        <RefreshErrorBanner key={link.engine} link={link} hasEngineName={search.option === 'all'} />
      ))}
      {staleEngine && (
        <Banner
          icon={Unplug}
          tone="warning"
          title={t('stale.title', { engine: t(`common:engines.${staleEngine}`) })}
          message={t('stale.message')}
          action={{
            label: t('stale.action'),
            onPress: () => router.navigate(`/connect?siteId=${site.id}&engine=${staleEngine}`),
          }}
        />
      )}
    </>
  );
}

function RefreshErrorBanner({
  link,
  hasEngineName,
}: {
  link: PropertyLink;
  hasEngineName: boolean;
}) {
  const { t } = useTranslation(['search', 'errors', 'common']);
  const runtime = useRuntime();
  const errorCode = useRefreshErrorCode(link);
  if (!errorCode) return null;

  const retry = () => void refreshSearchFigures(runtime, { siteId: link.siteId });
  if (errorCode !== 'noAccess' && !hasEngineName)
    return <ErrorBanner errorCode={errorCode} onRetry={retry} />;

  const title = t(`errors:${errorCode}.title`);
  const chooseProperty = () =>
    router.navigate(`/connect?siteId=${link.siteId}&engine=${link.engine}`);
  return (
    <Banner
      icon={errorCode === 'noAccess' ? Lock : CircleAlert}
      tone="danger"
      title={
        hasEngineName
          ? t('engineError', { engine: t(`common:engines.${link.engine}`), error: title })
          : title
      }
      message={t(`errors:${errorCode}.message`)}
      action={
        errorCode === 'noAccess'
          ? { label: t('chooseProperty'), onPress: chooseProperty }
          : { label: t('common:retry'), onPress: retry }
      }
    />
  );
}

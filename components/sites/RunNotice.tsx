import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { Banner } from '~/components/ui/Banner';
import { useSite } from '~/contexts/SiteContext';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

/** Says why the Run buttons are disabled. Renders nothing while they work. */
export function RunNotice() {
  const { t } = useTranslation('common', { keyPrefix: 'runBlockers' });
  const site = useSite();

  switch (useRunBlocker()) {
    case null:
      return null;
    case 'readOnly':
      return <ReadOnlyBanner siteId={site.id} />;
    case 'offline':
      return <Banner icon={WifiOff} title={t('offline.title')} message={t('offline.message')} />;
    case 'syncError':
      return (
        <Banner
          icon={CloudAlert}
          tone="warning"
          title={t('syncError.title')}
          message={t('syncError.message')}
          action={{ label: t('syncError.action'), onPress: () => router.navigate('/settings') }}
        />
      );
  }
}

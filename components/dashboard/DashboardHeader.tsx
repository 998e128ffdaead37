import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '~/components/ui/BrandMark';
import { HeaderBar } from '~/components/ui/HeaderBar';
import { IconButton } from '~/components/ui/IconButton';
import { useLimitGate } from '~/lib/billing/useLimitGate';

export function DashboardHeader() {
  const { t } = useTranslation(['dashboard', 'common']);
  const runIfAllowed = useLimitGate();
  const addSite = () =>
    runIfAllowed({ type: 'addSites', count: 1 }, () => router.navigate('/sites/new'));

  return (
    <HeaderBar
      title={t('common:appName')}
      leading={<BrandMark size={32} />}
      actions={
        <>
          <SettingsButton />
          <IconButton
            icon={Plus}
            variant="primary"
            accessibilityLabel={t('addSite')}
            onPress={addSite}
          />
        </>
      }
    />
  );
}

export function SettingsButton() {
  const { t } = useTranslation('dashboard');
  return (
    <IconButton
      icon={Settings}
      accessibilityLabel={t('settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}

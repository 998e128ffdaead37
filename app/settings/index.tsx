import { useTranslation } from 'react-i18next';

import { SubscriptionCard } from '~/components/billing/SubscriptionCard';
import { AboutSection } from '~/components/settings/AboutSection';
import { GeneralSection } from '~/components/settings/GeneralSection';
import { SyncSettingsSection } from '~/components/sync/SyncSettingsSection';
import { Screen } from '~/components/ui/Screen';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('title')}>
      <SubscriptionCard />
      <GeneralSection />
      <SyncSettingsSection />
      <AboutSection />
    </Screen>
  );
}

import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import type { Engine } from '~/contracts/engine';

/** Marks figures that are kept after the site's link to `engine` was removed. */
export function DisconnectedBanner({ siteId, engine }: { siteId: string; engine: Engine }) {
  const { t } = useTranslation(['search', 'common']);
  return (
    <Banner
      icon={Unplug}
      tone="warning"
      title={t('stale.title', { engine: t(`common:engines.${engine}`) })}
      message={t('stale.message')}
      action={{
        label: t('stale.action'),
        onPress: () => router.navigate({ pathname: '/connect', params: { siteId, engine } }),
      }}
    />
  );
}

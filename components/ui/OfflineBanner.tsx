import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '~/lib/network/useIsOnline';

import { Banner } from './Banner';

/** Renders only while the phone is offline. Screens with a Run button use `RunNotice` instead. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon={WifiOff} title={t('offline.title')} message={t('offline.message')} />;
}

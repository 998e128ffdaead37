import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { LegalScreen } from '~/components/settings/LegalScreen';

const ICONS = {
  device: Smartphone,
  server: Server,
  sync: RefreshCw,
  engines: Search,
  purchases: CreditCard,
  deletion: Trash,
};

export default function PrivacyScreen() {
  const { t } = useTranslation('legal');
  return <LegalScreen content={t('privacy', { returnObjects: true })} icons={ICONS} />;
}

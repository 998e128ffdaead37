import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { LegalScreen } from '~/components/settings/LegalScreen';

const ICONS = {
  service: ChartLine,
  independence: Info,
  subscription: CreditCard,
  lapse: Lock,
  fairUse: Scale,
  warranty: ShieldAlert,
};

export default function TermsScreen() {
  const { t } = useTranslation('legal');
  return <LegalScreen content={t('terms', { returnObjects: true })} icons={ICONS} />;
}

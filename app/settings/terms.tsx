import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { LegalSection } from '~/components/settings/LegalSection';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';

const SECTIONS = [
  { name: 'service', icon: ChartLine },
  { name: 'independence', icon: Info },
  { name: 'subscription', icon: CreditCard },
  { name: 'lapse', icon: Lock },
  { name: 'fairUse', icon: Scale },
  { name: 'warranty', icon: ShieldAlert },
] as const;

export default function TermsScreen() {
  const { t } = useTranslation('legal', { keyPrefix: 'terms' });

  return (
    <Screen title={t('title')} hero={<Hero headline={t('headline')} caption={t('caption')} />}>
      {SECTIONS.map(({ name, icon }) => (
        <LegalSection
          key={name}
          icon={icon}
          title={t(`sections.${name}.title`)}
          body={t(`sections.${name}.body`)}
        />
      ))}
    </Screen>
  );
}

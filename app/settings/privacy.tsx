import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { LegalSection } from '~/components/settings/LegalSection';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';

const SECTIONS = [
  { name: 'device', icon: Smartphone },
  { name: 'server', icon: Server },
  { name: 'sync', icon: RefreshCw },
  { name: 'engines', icon: Search },
  { name: 'purchases', icon: CreditCard },
  { name: 'deletion', icon: Trash },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation('legal', { keyPrefix: 'privacy' });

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

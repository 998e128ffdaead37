import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { BackButton } from '~/components/ui/HeaderBar';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { openPaywall } from '~/lib/billing/openPaywall';

import { Podium } from './Podium';

const BENEFITS = [
  { key: 'scores', icon: Trophy },
  { key: 'checks', icon: ListChecks },
  { key: 'report', icon: FileText },
] as const;

export function LockedCompetitors() {
  const { t } = useTranslation('competitors');
  return (
    <BrandScreen
      topBar={<BackButton />}
      illustration={<Podium />}
      headline={t('locked.headline')}
      message={t('locked.message')}
      footer={<Button label={t('locked.action')} onPress={() => openPaywall('competitors')} />}>
      <ListCard>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`locked.${key}.title`)}
            subtitle={t(`locked.${key}.subtitle`)}
          />
        ))}
      </ListCard>
    </BrandScreen>
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';

const BENEFITS = [
  { key: 'scores', icon: Trophy },
  { key: 'checks', icon: ListChecks },
  { key: 'report', icon: FileText },
] as const;

export function BenefitList() {
  const { t } = useTranslation('competitors');
  return (
    <ListCard>
      {BENEFITS.map(({ key, icon }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`benefits.${key}.title`)}
          subtitle={t(`benefits.${key}.subtitle`)}
        />
      ))}
    </ListCard>
  );
}

import { router } from 'expo-router';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';

export function CompetitorsEntryCard() {
  const { t } = useTranslation('competitors');
  const site = useSite();
  const { isPro } = useEntitlement();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Swords} />}
        title={t('entry.title')}
        subtitle={t('entry.subtitle')}
        trailing={isPro ? null : <Chip label={t('entry.pro')} tone="accent" />}
        onPress={() => router.navigate(`/sites/${site.id}/competitors`)}
      />
    </ListCard>
  );
}

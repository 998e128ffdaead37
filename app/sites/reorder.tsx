import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { ReorderRow } from '~/components/dashboard/ReorderRow';
import { Button } from '~/components/ui/Button';
import { ListCardItem } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { ScreenFrame } from '~/components/ui/Screen';
import { useMoveSite } from '~/lib/dashboard/useDashboard';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { goBack } from '~/lib/navigation/goBack';
import { listSites } from '~/lib/sites/siteStore';

export default function ReorderSitesScreen() {
  const { t } = useTranslation(['dashboard', 'common']);
  const sites = useDatabaseQuery(['sites'], listSites) ?? [];
  const moveSite = useMoveSite();

  return (
    <ScreenFrame
      title={t('reorder.title')}
      subtitle={t('sort.custom.subtitle')}
      footer={<Button label={t('common:done')} onPress={goBack} />}>
      <FlashList
        data={sites}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 24 }}
        ListHeaderComponent={<Hero />}
        renderItem={({ item: site, index }) => (
          <ListCardItem index={index} itemCount={sites.length}>
            <ReorderRow
              site={site}
              isFirst={index === 0}
              isLast={index === sites.length - 1}
              onMove={(direction) => moveSite({ siteId: site.id, direction })}
            />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}

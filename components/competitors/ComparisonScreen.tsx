import { FlashList } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RunNotice } from '~/components/sites/RunNotice';
import { Banner } from '~/components/ui/Banner';
import { ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { IconButton } from '~/components/ui/IconButton';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { ScreenFrame } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';
import { openPaywall } from '~/lib/billing/openPaywall';
import {
  DEFAULT_SORT_ORDER,
  getLastRunTimeMs,
  sortRows,
  type ComparisonRow,
} from '~/lib/competitors/comparison';
import { describeLeadsAndTrails, describeRank } from '~/lib/competitors/comparisonText';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import { getSiteName } from '~/lib/sites/siteName';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

import { AddCompetitorForm } from './AddCompetitorForm';
import { CheckMatrix } from './CheckMatrix';
import { RowSheet } from './RowSheet';
import { RunAllControl } from './RunAllControl';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';

const getRowKey = ({ competitorId }: ComparisonRow) => competitorId ?? 'ownSite';

export function ComparisonScreen({ rows }: { rows: ComparisonRow[] }) {
  const { t } = useTranslation('competitors');
  const site = useSite();
  const { isPro } = useEntitlement();
  const canRun = useRunBlocker() === null && isPro;
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedRowKey, setSelectedRowKey] = useState<string | null>(null);
  const lastUpdatedText = useLastUpdatedText(getLastRunTimeMs(rows));
  const sortedRows = sortRows(rows, sortOrder);
  const showPaywall = () => openPaywall('competitors');

  const header = (
    <>
      <Hero
        headline={describeRank(t, rows) ?? t('headline.unranked')}
        caption={[t('count', { count: rows.length - 1 }), lastUpdatedText]
          .filter(Boolean)
          .join(' · ')}
        overlap={48}>
        {isPro ? (
          <RunNotice />
        ) : (
          <Banner
            icon={Lock}
            tone="warning"
            title={t('lapsed.title')}
            message={t('lapsed.message')}
            action={{ label: t('lapsed.action'), onPress: showPaywall }}
          />
        )}
      </Hero>
      <TableHeader sortOrder={sortOrder} onChange={setSortOrder} />
    </>
  );

  return (
    <ScreenFrame
      title={t('title')}
      subtitle={getSiteName(site)}
      actions={
        <IconButton
          icon={Plus}
          variant="primary"
          accessibilityLabel={t('add.open')}
          onPress={isPro ? () => setIsAdding(true) : showPaywall}
        />
      }
      footer={
        isAdding ? (
          <AddCompetitorForm rows={rows} onClose={() => setIsAdding(false)} />
        ) : (
          <RunAllControl rows={sortedRows} canRun={canRun} />
        )
      }>
      <FlashList
        data={sortedRows}
        keyExtractor={getRowKey}
        // Rows reorder as results arrive, and the scroll position must not follow one of them.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <TableRow
            row={item}
            isLast={index === rows.length - 1}
            canRun={canRun}
            onPress={() => setSelectedRowKey(getRowKey(item))}
          />
        )}
        ListFooterComponent={
          <View className="gap-3 px-4 pb-3 pt-2">
            <Text variant="caption" color="muted" className="px-1">
              {t('table.note')}
            </Text>
            <Summary rows={rows} />
            <CheckMatrix rows={sortedRows} />
          </View>
        }
      />
      <RowSheet
        row={rows.find((row) => getRowKey(row) === selectedRowKey)}
        canRun={canRun}
        onClose={() => setSelectedRowKey(null)}
      />
    </ScreenFrame>
  );
}

function Summary({ rows }: { rows: ComparisonRow[] }) {
  const { t } = useTranslation('competitors');
  const sentence = describeLeadsAndTrails(t, rows);
  if (!sentence) return null;
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={Scale} />} title={sentence} />
    </ListCard>
  );
}

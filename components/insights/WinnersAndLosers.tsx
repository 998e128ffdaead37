import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/ui/Banner';
import { ListCard } from '~/components/ui/Card';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useSite } from '~/contexts/SiteContext';
import type { Insights } from '~/contracts/insights';
import { useFormatter } from '~/lib/i18n/useFormatter';
import type { SiteInsights } from '~/lib/insights/useInsights';

import { BreakdownListRow } from './BreakdownListRow';
import { useBreakdownRowSheet } from './useBreakdownRowSheet';

const DIMENSIONS = ['query', 'page'] as const;
const ROW_COUNT_PER_DIRECTION = 3;

/** A section of Overview. It needs Google, and renders nothing without it. */
export function WinnersAndLosers({ state }: { state: SiteInsights }) {
  const { t } = useTranslation(['insights', 'errors', 'common']);
  const { formatDayRange } = useFormatter();
  const { insights, errorCode } = state;
  if (!insights && !errorCode && !state.isAwaitingInsights) return null;

  const range = insights && formatDayRange(insights.ranges.current);
  return (
    <>
      <SectionHeader
        title={t('winnersAndLosers.title')}
        description={range ? t('winnersAndLosers.description', { range }) : undefined}
      />
      {insights && <WinnersAndLosersCard insights={insights} />}
      {!insights && errorCode && (
        <Banner
          icon={CircleAlert}
          title={t('winnersAndLosers.failed')}
          message={t(`errors:${errorCode}.message`)}
          action={{ label: t('common:retry'), onPress: state.refresh }}
        />
      )}
      {state.isAwaitingInsights && <ListSkeleton rowCount={4} />}
    </>
  );
}

function WinnersAndLosersCard({ insights }: { insights: Insights }) {
  const { t } = useTranslation('insights');
  const siteId = useSite().id;
  const [dimension, setDimension] = useState<(typeof DIMENSIONS)[number]>('query');
  const { openSheet, sheet } = useBreakdownRowSheet(dimension, insights.ranges);
  const { winners, losers } = insights.breakdowns[dimension];
  const rows = [winners, losers].flatMap((list) => list.rows.slice(0, ROW_COUNT_PER_DIRECTION));

  return (
    <>
      <ListCard>
        <View className="py-3">
          <SegmentedControl
            accessibilityLabel={t('dimensionLabel')}
            surface="card"
            options={DIMENSIONS.map((value) => ({ value, label: t(`dimensions.${value}`) }))}
            value={dimension}
            onChange={setDimension}
          />
        </View>
        {rows.map((row) => (
          <BreakdownListRow
            key={row.key}
            dimension={dimension}
            row={row}
            onPress={() => openSheet(row)}
          />
        ))}
        {rows.length === 0 && <ListRow title={t('winnersAndLosers.none')} titleColor="muted" />}
        <ListRow
          title={t('winnersAndLosers.seeAll')}
          subtitle={t('winnersAndLosers.seeAllHint')}
          titleColor="accent"
          onPress={() =>
            router.navigate({
              pathname: '/sites/[siteId]/breakdown',
              params: { siteId, dimension },
            })
          }
        />
      </ListCard>
      {sheet}
    </>
  );
}

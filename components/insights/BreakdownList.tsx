import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCardItem } from '~/components/ui/Card';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { ListRow } from '~/components/ui/ListRow';
import { SearchField } from '~/components/ui/SearchField';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { Text } from '~/components/ui/Text';
import { getPreviousRange, type DayRange } from '~/contracts/calendarDay';
import {
  breakdownDimensionSchema,
  type BreakdownDimension,
  type BreakdownView,
  type Insights,
} from '~/contracts/insights';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useBreakdownList } from '~/lib/insights/useBreakdownList';

import { BreakdownListRow } from './BreakdownListRow';
import { BreakdownViewBar } from './BreakdownViewBar';
import { useBreakdownRowSheet } from './useBreakdownRowSheet';

interface BreakdownListProps {
  insights: Insights;
  activeLink: PropertyLink | null;
  banner: ReactNode;
  /** Compares this week with the one before, from Google, instead of the stored 28 days. */
  week?: DayRange;
  initialDimension?: BreakdownDimension;
  initialView?: BreakdownView;
}

export function BreakdownList({
  insights,
  activeLink,
  banner,
  week,
  initialDimension = 'query',
  initialView = 'all',
}: BreakdownListProps) {
  const { t } = useTranslation('insights');
  const { formatDayRange } = useFormatter();
  const [dimension, setDimension] = useState(initialDimension);
  const [view, setView] = useState(initialView);
  const [searchText, setSearchText] = useState('');
  const ranges = week ? { current: week, previous: getPreviousRange(week) } : insights.ranges;
  const storedList = week ? null : insights.breakdowns[dimension][view];
  const { openSheet, sheet } = useBreakdownRowSheet(dimension, ranges);
  const list = useBreakdownList(storedList, activeLink, { ranges, dimension, view, searchText });

  function changeDimension(newDimension: BreakdownDimension) {
    setDimension(newDimension);
    setSearchText('');
  }

  const isEmpty = list.rows.length === 0 && !list.isLoading && !list.errorCode;
  // The view bar and the empty message are items of the card that the rows continue.
  const itemCount = 1 + list.rows.length + Number(isEmpty);
  const header = (
    <>
      <Hero
        headline={t(`headlines.${week ? 'week' : dimension}`)}
        caption={t('comparedRanges', {
          current: formatDayRange(ranges.current),
          previous: formatDayRange(ranges.previous),
        })}
        overlap={24}>
        {banner}
        <SegmentedControl
          accessibilityLabel={t('dimensionLabel')}
          options={breakdownDimensionSchema.options.map((value) => ({
            value,
            label: t(`dimensions.${value}`),
          }))}
          value={dimension}
          onChange={changeDimension}
        />
        {dimension !== 'device' && (
          <SearchField
            label={t(`search.${dimension}`)}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </Hero>
      <ListCardItem index={0} itemCount={itemCount}>
        <BreakdownViewBar
          caption={
            list.totalCount === null ? '' : t(`counts.${dimension}`, { count: list.totalCount })
          }
          view={view}
          onChange={setView}
        />
      </ListCardItem>
      {isEmpty && (
        <ListCardItem index={1} itemCount={itemCount}>
          <ListRow
            title={t(searchText ? 'search.noMatch' : `views.${view}.empty`)}
            titleColor="muted"
          />
        </ListCardItem>
      )}
    </>
  );
  const footer = (
    <View className="gap-3 px-4 pb-6 pt-3">
      {list.isLoading && <ListSkeleton />}
      {list.errorCode && <ErrorBanner errorCode={list.errorCode} onRetry={list.retry} />}
      <Text variant="caption" color="muted" className="px-1">
        {[
          list.hasUnreachableRows && t('notes.storedOnly'),
          list.isTruncated && t('notes.truncated'),
          dimension === 'query' && t('notes.hiddenQueries'),
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </View>
  );

  return (
    <>
      <FlashList
        data={list.rows}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.loadMore}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <ListCardItem index={index + 1} itemCount={itemCount}>
            <BreakdownListRow dimension={dimension} row={item} onPress={() => openSheet(item)} />
          </ListCardItem>
        )}
      />
      {sheet}
    </>
  );
}

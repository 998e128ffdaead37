import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCardItem } from '~/components/ui/Card';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { ListRow } from '~/components/ui/ListRow';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { SearchField } from '~/components/ui/SearchField';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { Text } from '~/components/ui/Text';
import {
  breakdownDimensionSchema,
  type BreakdownDimension,
  type BreakdownRow,
  type BreakdownView,
  type Insights,
} from '~/contracts/insights';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useBreakdownList } from '~/lib/insights/useBreakdownList';

import { BreakdownListRow } from './BreakdownListRow';
import { BreakdownRowSheet } from './BreakdownRowSheet';
import { BreakdownViewBar } from './BreakdownViewBar';

interface BreakdownListProps {
  insights: Insights;
  activeLink: PropertyLink | null;
  initialDimension?: BreakdownDimension;
  initialView?: BreakdownView;
}

export function BreakdownList({ insights, activeLink, ...props }: BreakdownListProps) {
  const { t } = useTranslation('insights');
  const { formatDayRange } = useFormatter();
  const [dimension, setDimension] = useState(props.initialDimension ?? 'query');
  const [view, setView] = useState(props.initialView ?? 'all');
  const [typedText, setTypedText] = useState('');
  const [openRow, setOpenRow] = useState<BreakdownRow | null>(null);
  const isSearchable = dimension === 'query' || dimension === 'page';
  const searchText = isSearchable ? typedText : '';
  const list = useBreakdownList(insights, activeLink, { dimension, view, searchText });

  const isEmpty = list.rows.length === 0 && !list.isLoading;
  // The view bar and the empty message are items of the card that the rows continue.
  const itemCount = 1 + list.rows.length + Number(isEmpty);
  const header = (
    <>
      <Hero
        headline={t(`headlines.${dimension}`)}
        caption={t('comparedRanges', {
          current: formatDayRange(insights.ranges.current),
          previous: formatDayRange(insights.ranges.previous),
        })}
        overlap={24}>
        <OfflineBanner />
        <SegmentedControl
          accessibilityLabel={t('dimensionLabel')}
          options={breakdownDimensionSchema.options.map((value) => ({
            value,
            label: t(`dimensions.${value}`),
          }))}
          value={dimension}
          onChange={setDimension}
        />
        {isSearchable && (
          <SearchField
            label={t(`search.${dimension}`)}
            value={typedText}
            onChangeText={setTypedText}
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
          list.isLimitedToStoredRows && t('notes.storedOnly'),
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
            <BreakdownListRow dimension={dimension} row={item} onPress={() => setOpenRow(item)} />
          </ListCardItem>
        )}
      />
      <BreakdownRowSheet
        dimension={dimension}
        ranges={insights.ranges}
        row={openRow}
        onClose={() => setOpenRow(null)}
      />
    </>
  );
}

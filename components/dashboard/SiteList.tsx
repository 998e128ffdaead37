import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { PullToRefresh } from '~/components/ui/ScrollBody';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import { filterSummaries } from '~/lib/dashboard/filterSummaries';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import type { SiteSummary } from '~/lib/dashboard/siteSummary';
import { sortSummaries, type SiteSort } from '~/lib/dashboard/sortSummaries';
import { useCurrentLanguage } from '~/lib/i18n/useFormatter';

import { DashboardHero } from './DashboardHero';
import { SiteCard } from './SiteCard';
import { SiteListControls } from './SiteListControls';

/** Fewer sites fit on one screen, and need no search or sorting. */
const MIN_SEARCHABLE_SITE_COUNT = 4;

interface SiteListProps {
  summaries: readonly SiteSummary[];
  sort: SiteSort;
  onChangeSort: (sort: SiteSort) => void;
}

export function SiteList({ summaries, sort, onChangeSort }: SiteListProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const runtime = useRuntime();
  const language = useCurrentLanguage();
  const tierState = useEntitlement();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const sortedSummaries = useMemo(
    () => sortSummaries(summaries, sort, language, tierState),
    [summaries, sort, language, tierState]
  );
  const hasControls = summaries.length >= MIN_SEARCHABLE_SITE_COUNT || searchText !== '';

  return (
    <FlashList
      data={filterSummaries(sortedSummaries, searchText)}
      keyExtractor={({ site }) => site.id}
      renderItem={renderSiteCard}
      // Otherwise the list scrolls away from its top to follow a card that a sort has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
      refreshControl={<PullToRefresh onRefresh={() => refreshSites(runtime)} />}
      ListHeaderComponent={
        <DashboardHero summaries={summaries}>
          {hasControls && (
            <SiteListControls
              searchText={searchText}
              onChangeSearchText={setSearchText}
              sort={sort}
              onChangeSort={onChangeSort}
            />
          )}
        </DashboardHero>
      }
      ListEmptyComponent={
        <View className="px-4">
          <EmptyState
            icon={SearchX}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}>
            <Button
              label={t('common:clearSearch')}
              variant="secondary"
              onPress={() => setSearchText('')}
            />
          </EmptyState>
        </View>
      }
    />
  );
}

function renderSiteCard({ item }: { item: SiteSummary }) {
  return <SiteCard summary={item} />;
}

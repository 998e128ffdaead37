import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EngineSwitch } from '~/components/search/EngineSwitch';
import { ListCardItem } from '~/components/ui/Card';
import { ChoiceBar } from '~/components/ui/ChoiceBar';
import { PullToRefresh } from '~/components/ui/ScrollBody';
import { SearchField } from '~/components/ui/SearchField';
import { useLimitGate } from '~/lib/billing/useLimitGate';
import { useCurrentLanguage } from '~/lib/i18n/useFormatter';
import { filterKeywords } from '~/lib/keywords/filterKeywords';
import {
  KEYWORD_SORT_ORDERS,
  sortKeywords,
  type KeywordSortOrder,
} from '~/lib/keywords/sortKeywords';
import type { TrackedKeyword } from '~/lib/keywords/trackedKeyword';
import { useKeywordList } from '~/lib/keywords/useKeywordList';

import type { KeywordInputMode } from './AddKeywordsScreen';
import { KeywordBanner } from './KeywordBanner';
import { KeywordHero } from './KeywordHero';
import { KeywordListFooter } from './KeywordListFooter';
import { KeywordListPlaceholder } from './KeywordListPlaceholder';
import { KeywordRow } from './KeywordRow';
import { KeywordSheet } from './KeywordSheet';
import { useDeleteKeyword } from './useDeleteKeyword';

const MIN_SEARCHABLE_KEYWORD_COUNT = 10;

export function KeywordsTab({ siteId }: { siteId: string }) {
  const { t } = useTranslation('keywords');
  const language = useCurrentLanguage();
  const runIfAllowed = useLimitGate();
  const deleteWithUndo = useDeleteKeyword();
  const state = useKeywordList(siteId);
  const [sortOrder, setSortOrder] = useState<KeywordSortOrder>('position');
  const [filterText, setFilterText] = useState('');
  const [openKeywordId, setOpenKeywordId] = useState<string | null>(null);

  const { list } = state;
  const keywordCount = list?.keywords.length ?? 0;
  const rows = useMemo(
    () => sortKeywords(filterKeywords(list?.keywords ?? [], filterText), sortOrder, language),
    [list, filterText, sortOrder, language]
  );
  // The sort bar is the first item of the card that the rows continue.
  const itemCount = rows.length + 1;

  function openAddScreen(mode: KeywordInputMode) {
    const params = { siteId, mode, engine: state.engine };
    runIfAllowed({ type: 'useSite', siteId }, () =>
      router.navigate({ pathname: '/sites/[siteId]/add-keywords', params })
    );
  }

  function deleteKeyword(keyword: TrackedKeyword) {
    setOpenKeywordId(null);
    return deleteWithUndo({ keyword, previousCount: keywordCount });
  }

  return (
    <View className="flex-1 bg-background">
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Sorting and filtering reorder the rows, and the list must not scroll to follow one.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={state.refresh} />}
        ListHeaderComponent={
          <>
            <KeywordHero list={list} onAdd={() => openAddScreen('typing')}>
              <EngineSwitch
                options={state.engines}
                value={state.engine}
                onChange={state.selectEngine}
              />
              <KeywordBanner state={state} />
              {(keywordCount >= MIN_SEARCHABLE_KEYWORD_COUNT || filterText !== '') && (
                <SearchField
                  label={t('list.filter')}
                  value={filterText}
                  onChangeText={setFilterText}
                />
              )}
            </KeywordHero>
            {rows.length > 0 && (
              <ListCardItem index={0} itemCount={itemCount}>
                <ChoiceBar
                  caption={t('keywordCount', { count: rows.length })}
                  icon={ArrowUpDown}
                  title={t('sort.title')}
                  options={KEYWORD_SORT_ORDERS.map((value) => ({
                    value,
                    title: t(`sort.${value}`),
                  }))}
                  value={sortOrder}
                  onChange={setSortOrder}
                />
              </ListCardItem>
            )}
          </>
        }
        ListEmptyComponent={
          <View className="px-4">
            <KeywordListPlaceholder state={state} filterText={filterText} onAdd={openAddScreen} />
          </View>
        }
        ListFooterComponent={<KeywordListFooter state={state} />}
        renderItem={({ item, index }) => (
          <ListCardItem index={index + 1} itemCount={itemCount}>
            <KeywordRow
              keyword={item}
              keywordWindow={list?.keywordWindow ?? null}
              isRefreshing={state.refreshState.status === 'running'}
              onPress={() => setOpenKeywordId(item.id)}
              onDelete={() => deleteKeyword(item)}
            />
          </ListCardItem>
        )}
      />
      <KeywordSheet
        keyword={list?.keywords.find(({ id }) => id === openKeywordId)}
        state={state}
        onClose={() => setOpenKeywordId(null)}
        onDelete={deleteKeyword}
      />
    </View>
  );
}

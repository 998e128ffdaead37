import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCardItem } from '~/components/ui/Card';
import { ChoiceRow } from '~/components/ui/ChoiceRow';
import { EmptyState } from '~/components/ui/EmptyState';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { SearchField } from '~/components/ui/SearchField';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { cleanKeyword, MAX_KEYWORD_LENGTH } from '~/contracts/keyword';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { indexKeywords, type Keyword } from '~/lib/keywords/keywordStore';
import { useTopQueries } from '~/lib/keywords/useKeywordLookups';
import { useKeywordText } from '~/lib/keywords/useKeywordText';

interface TopQueryPickerProps {
  link: PropertyLink;
  trackedKeywords: readonly Keyword[];
  selectedQueries: readonly string[];
  onChange: (selectedQueries: string[]) => void;
  /** Shown above the search field. */
  controls: ReactNode;
}

export function TopQueryPicker({
  link,
  trackedKeywords,
  selectedQueries,
  onChange,
  controls,
}: TopQueryPickerProps) {
  const { t } = useTranslation(['keywords', 'common']);
  const { describeRanking } = useKeywordText();
  const [inputText, setInputText] = useState('');
  const searchText = [...cleanKeyword(inputText)].slice(0, MAX_KEYWORD_LENGTH).join('');
  const { data, errorCode, retry } = useTopQueries(link, searchText);
  const trackedIndex = useMemo(() => indexKeywords(trackedKeywords), [trackedKeywords]);
  const rows = data?.queries ?? [];

  function toggleQuery(query: string) {
    const otherQueries = selectedQueries.filter((selectedQuery) => selectedQuery !== query);
    onChange(selectedQueries.includes(query) ? otherQueries : [...otherQueries, query]);
  }

  function renderPlaceholder() {
    if (errorCode) return <ErrorBanner errorCode={errorCode} onRetry={retry} />;
    if (!data) return <ListSkeleton rowCount={6} />;
    const kind = searchText === '' ? 'empty' : 'noMatch';
    return (
      <EmptyState
        icon={SearchX}
        title={t(`topQueries.${kind}`)}
        message={t(`topQueries.${kind}Message`, { engine: t(`common:engines.${link.engine}`) })}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ query }) => query}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 24 }}
      ListHeaderComponent={
        <Hero>
          {controls}
          <SearchField
            label={t('topQueries.search')}
            value={inputText}
            onChangeText={setInputText}
          />
        </Hero>
      }
      ListEmptyComponent={<View className="px-4">{renderPlaceholder()}</View>}
      renderItem={({ item, index }) => {
        const isTracked = trackedIndex.findMatches(item.query).length > 0;
        return (
          <ListCardItem index={index} itemCount={rows.length}>
            <ChoiceRow
              role="checkbox"
              title={item.query}
              subtitle={isTracked ? t('add.skipReasons.tracked') : describeRanking(item)}
              isChecked={isTracked || selectedQueries.includes(item.query)}
              isDisabled={isTracked}
              onPress={() => toggleQuery(item.query)}
            />
          </ListCardItem>
        );
      }}
    />
  );
}

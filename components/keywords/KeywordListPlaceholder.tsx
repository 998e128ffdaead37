import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useTrackQuery } from '~/lib/insights/useTrackQuery';
import type { KeywordListState } from '~/lib/keywords/useKeywordList';

import type { KeywordInputMode } from './AddKeywordsScreen';

interface KeywordListPlaceholderProps {
  state: KeywordListState;
  filterText: string;
  onAdd: (mode: KeywordInputMode) => void;
}

/** What shows in place of the rows: while loading, without keywords, or without a match. */
export function KeywordListPlaceholder({ state, filterText, onAdd }: KeywordListPlaceholderProps) {
  const { t } = useTranslation(['keywords', 'insights']);
  const trackQuery = useTrackQuery();

  if (!state.list) return <ListSkeleton rowCount={4} />;
  if (state.list.keywords.length > 0) {
    return (
      <EmptyState icon={SearchX} title={t('list.noMatch')} message={t('list.noMatchMessage')}>
        <Button
          label={t('insights:trackThis')}
          variant="secondary"
          onPress={() => trackQuery(filterText)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={KeyRound} title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('addKeywords')} icon={Plus} onPress={() => onAdd('typing')} />
      {state.activeLink && (
        <Button
          label={t('empty.pick')}
          variant="link"
          size="compact"
          onPress={() => onAdd('topQueries')}
        />
      )}
    </EmptyState>
  );
}

import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { TrackedKeyword } from '~/lib/keywords/trackedKeyword';
import type { KeywordListState } from '~/lib/keywords/useKeywordList';

import { KeywordFigures } from './KeywordFigures';
import { KeywordPages } from './KeywordPages';
import { NoDataReasons } from './NoDataReasons';

interface KeywordSheetProps {
  /** The sheet is open while this is defined. */
  keyword: TrackedKeyword | undefined;
  state: KeywordListState;
  onClose: () => void;
  onDelete: (keyword: TrackedKeyword) => unknown;
}

export function KeywordSheet({ keyword, state, onClose, onDelete }: KeywordSheetProps) {
  const { t } = useTranslation('keywords');

  return (
    <Sheet isOpen={keyword !== undefined} onClose={onClose} title={keyword?.text ?? ''}>
      {keyword && (
        <>
          <KeywordDetails keyword={keyword} state={state} />
          <Button
            label={t('detail.delete')}
            icon={Trash}
            variant="danger"
            onPress={() => onDelete(keyword)}
          />
        </>
      )}
    </Sheet>
  );
}

function KeywordDetails({ keyword, state }: { keyword: TrackedKeyword; state: KeywordListState }) {
  const { t } = useTranslation('keywords');
  const { snapshot } = keyword;
  const { list, activeLink } = state;

  if (!snapshot || !list?.keywordWindow) return <Text color="muted">{t('detail.noFigures')}</Text>;
  if (!snapshot.current) {
    return <NoDataReasons snapshot={snapshot} keywordWindow={list.keywordWindow} />;
  }
  return (
    <>
      <KeywordFigures
        snapshot={{ ...snapshot, current: snapshot.current }}
        keywordWindow={list.keywordWindow}
      />
      {activeLink?.engine === 'google' && <KeywordPages link={activeLink} keyword={keyword.text} />}
    </>
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { truncateSnippet } from '~/lib/audit/snippet';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { diagnoseUrl, OUTCOME_BY_DIAGNOSIS } from '~/lib/inspection/diagnosis';
import type { InspectionOverview } from '~/lib/inspection/inspectionOverview';
import { getDisplayUrl, getShortUrl } from '~/lib/urls/displayUrl';

import { OUTCOME_APPEARANCES } from './outcomeAppearance';

/** Longer addresses are shortened in a row; the sheet shows all of it. */
const MAX_ROW_TEXT_LENGTH = 70;

interface PageListProps {
  overview: InspectionOverview;
  onSelect: (url: string) => void;
}

export function HistoryList({ overview: { pages, homeUrl }, onSelect }: PageListProps) {
  const { t } = useTranslation('inspection');
  const { formatDay } = useFormatter();
  if (pages.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('history')} />
      <ListCard>
        {pages.map(({ latest: { url, status, inspectedAtMs } }) => {
          const diagnosis = diagnoseUrl(url, status);
          return (
            <ListRow
              key={url}
              leading={<IconTile {...OUTCOME_APPEARANCES[OUTCOME_BY_DIAGNOSIS[diagnosis]]} />}
              title={url === homeUrl ? t('homePage') : shortenText(getShortUrl(url, homeUrl))}
              subtitle={`${t(`diagnoses.${diagnosis}.label`)} · ${formatDay(inspectedAtMs)}`}
              onPress={() => onSelect(url)}
            />
          );
        })}
      </ListCard>
    </>
  );
}

export function SuggestionList({ overview: { suggestions, homeUrl }, onSelect }: PageListProps) {
  const { t } = useTranslation('inspection');
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('suggestions.title')} description={t('suggestions.description')} />
      <ListCard>
        {suggestions.map(({ url, title }) => {
          const isHomePage = url === homeUrl;
          const subtitle = isHomePage ? getDisplayUrl(url) : title;
          return (
            <ListRow
              key={url}
              leading={<IconTile icon={isHomePage ? House : FileText} />}
              title={isHomePage ? t('homePage') : shortenText(getShortUrl(url, homeUrl))}
              subtitle={subtitle && shortenText(subtitle)}
              onPress={() => onSelect(url)}
            />
          );
        })}
      </ListCard>
    </>
  );
}

function shortenText(text: string): string {
  return truncateSnippet(text, MAX_ROW_TEXT_LENGTH);
}

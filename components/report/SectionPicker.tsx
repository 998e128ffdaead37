import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { ChoiceRow } from '~/components/ui/ChoiceRow';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { REPORT_SECTIONS, type ReportSection } from '~/lib/report/reportOptions';

interface SectionPickerProps {
  selectedSections: readonly ReportSection[];
  /** Undefined until it is read. */
  timesMs: Record<ReportSection, number | null> | undefined;
  onToggle: (section: ReportSection) => void;
}

export function SectionPicker({ selectedSections, timesMs, onToggle }: SectionPickerProps) {
  const { t } = useTranslation(['report', 'common']);
  const { formatTimestamp } = useFormatter();
  const nowMs = useRuntime().clock.getTimeMs();

  function getSubtitle(section: ReportSection): string {
    if (section === 'summary') return t('summaryHint');
    const timeMs = timesMs?.[section];
    if (timeMs === undefined) return t('common:loading');
    if (timeMs === null) return t('noDataYet');
    return t('common:lastUpdated', { time: formatTimestamp(timeMs, nowMs) });
  }

  return (
    <ListCard>
      {REPORT_SECTIONS.map((section) => (
        <ChoiceRow
          key={section}
          role="checkbox"
          title={t(`document.sections.${section}`)}
          subtitle={getSubtitle(section)}
          isChecked={selectedSections.includes(section)}
          onPress={() => onToggle(section)}
        />
      ))}
    </ListCard>
  );
}

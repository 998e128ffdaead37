import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { DiscardSheet } from '~/components/ui/DiscardSheet';
import { Hero } from '~/components/ui/Hero';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { Screen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { languageSchema } from '~/contracts/language';
import { useCurrentLanguage, useFormatter } from '~/lib/i18n/useFormatter';
import { useDiscardGuard } from '~/lib/navigation/useDiscardGuard';
import { exportReport } from '~/lib/report/exportReport';
import {
  getMonthRanges,
  MAX_NOTE_LENGTH,
  REPORT_SECTIONS,
  type ReportOptions,
  type ReportPeriod,
  type ReportSection,
} from '~/lib/report/reportOptions';
import { setReportSections, type ReportSettings } from '~/lib/report/reportSettingsStore';
import { useSectionTimesMs } from '~/lib/report/useSectionTimesMs';
import { getSiteName } from '~/lib/sites/siteName';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import { LogoCard } from './LogoCard';
import { SectionPicker } from './SectionPicker';

export function ReportScreen({ settings }: { settings: ReportSettings }) {
  const { t } = useTranslation(['report', 'common']);
  const { formatMonth } = useFormatter();
  const runtime = useRuntime();
  const site = useSite();
  const [period, setPeriod] = useState<ReportPeriod>('recent');
  const [language, setLanguage] = useState(useCurrentLanguage());
  const [note, setNote] = useState('');
  const timesMs = useSectionTimesMs(site, period);

  // Until the user chooses, the sections with data are selected. The choice is kept and synced.
  const saveSections = useMutation({
    mutationFn: (names: string[]) => setReportSections(runtime, names),
  });
  const sectionNames =
    saveSections.variables ??
    settings.sections ??
    REPORT_SECTIONS.filter((section) => timesMs?.[section] !== null);
  const sections = REPORT_SECTIONS.filter((section) => sectionNames.includes(section));

  function toggleSection(section: ReportSection) {
    const otherNames = sectionNames.filter((name) => name !== section);
    saveSections.mutate(sections.includes(section) ? otherNames : [...otherNames, section]);
  }

  const share = useExclusiveMutation({
    mutationFn: (options: ReportOptions) => exportReport(runtime, site, options),
  });
  const isNoteShared = share.isSuccess && share.variables.note === note;
  const guard = useDiscardGuard(note.trim() !== '' && !isNoteShared);
  const isNoteTooLong = note.length > MAX_NOTE_LENGTH;
  // The period applies only to search figures.
  const hasPeriod = period === 'month' || timesMs?.search !== null;
  const lastMonth = formatMonth(getMonthRanges(runtime.clock.getTimeMs()).current.startDay);

  return (
    <Screen
      title={t('title')}
      subtitle={getSiteName(site)}
      hero={
        <Hero headline={t('headline')} caption={hasPeriod ? t(`periodHints.${period}`) : null}>
          {hasPeriod && (
            <SegmentedControl
              accessibilityLabel={t('period')}
              options={[
                { value: 'recent', label: t('recent') },
                { value: 'month', label: lastMonth },
              ]}
              value={period}
              onChange={setPeriod}
            />
          )}
          <OfflineBanner />
        </Hero>
      }
      footer={
        <Button
          label={t(sections.length === 0 ? 'chooseSection' : 'share')}
          icon={Share}
          isDisabled={sections.length === 0 || isNoteTooLong || !timesMs}
          isLoading={share.isPending}
          onPress={() => share.mutate({ sections, period, language, note })}
        />
      }>
      <SectionPicker selectedSections={sections} timesMs={timesMs} onToggle={toggleSection} />
      <Card className="gap-4">
        <View className="gap-1.5">
          <Text variant="label">{t('language')}</Text>
          <SegmentedControl
            accessibilityLabel={t('language')}
            surface="card"
            options={languageSchema.options.map((value) => ({
              value,
              label: t(`common:languages.${value}`),
            }))}
            value={language}
            onChange={setLanguage}
          />
        </View>
        <TextField
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          error={
            isNoteTooLong
              ? t('note.tooLong', { count: note.length, maximum: MAX_NOTE_LENGTH })
              : null
          }
          value={note}
          onChangeText={setNote}
          multiline
        />
      </Card>
      <LogoCard logo={settings.logo} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

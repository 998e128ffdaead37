import Gauge from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { getScoreChange } from '~/lib/speed/scoreHistory';
import type { SpeedRun } from '~/lib/speed/speedRunStore';
import type { SpeedTest } from '~/lib/speed/useSpeedTest';

import { FieldSection } from './FieldSection';
import { HistorySection } from './HistorySection';
import { ImprovementSection } from './ImprovementSection';
import { LabSection } from './LabSection';
import { MeasurementSheet } from './MeasurementSheet';
import type { Measurement } from './MetricRow';
import { RunProgress } from './RunProgress';
import { ScoreCard } from './ScoreCard';

interface SpeedResultsProps {
  /** Newest first. */
  runs: SpeedRun[];
  test: SpeedTest;
  isRunDisabled: boolean;
}

export function SpeedResults({ runs, test, isRunDisabled }: SpeedResultsProps) {
  const { t } = useTranslation('speed');
  const [selectedMeasurement, setSelectedMeasurement] = useState<Measurement | null>(null);
  const [latestRun] = runs;

  const runControl =
    test.state.status === 'running' ? (
      <RunProgress startedAtMs={test.state.progress?.startedAtMs} onCancel={test.cancel} />
    ) : (
      <Button
        label={t('run.start')}
        icon={latestRun && RotateCw}
        isDisabled={isRunDisabled}
        onPress={test.start}
      />
    );

  if (!latestRun) {
    return (
      <EmptyState
        icon={Gauge}
        title={t(`empty.title.${test.strategy}`)}
        message={t('empty.message')}>
        {runControl}
      </EmptyState>
    );
  }
  return (
    <>
      <ScoreCard run={latestRun} change={getScoreChange(runs)}>
        {runControl}
      </ScoreCard>
      <LabSection run={latestRun} onSelect={setSelectedMeasurement} />
      <FieldSection field={latestRun.field} onSelect={setSelectedMeasurement} />
      <ImprovementSection run={latestRun} />
      <HistorySection runs={runs} />
      <MeasurementSheet
        measurement={selectedMeasurement}
        onClose={() => setSelectedMeasurement(null)}
      />
    </>
  );
}

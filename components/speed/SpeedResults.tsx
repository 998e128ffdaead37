import Gauge from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreHistory } from '~/components/runs/ScoreHistory';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { listScorePoints } from '~/lib/speed/scoreHistory';
import type { SpeedRun } from '~/lib/speed/speedRunStore';
import type { SpeedTest } from '~/lib/speed/useSpeedTest';

import { FieldSection } from './FieldSection';
import { ImprovementSection } from './ImprovementSection';
import { LabSection } from './LabSection';
import { MeasurementSheet } from './MeasurementSheet';
import type { Measurement } from './MetricRow';
import { ScoreCard } from './ScoreCard';
import { SpeedRunProgress } from './SpeedRunProgress';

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
      <SpeedRunProgress startedAtMs={test.state.progress?.startedAtMs} onCancel={test.cancel} />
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

  const scores = listScorePoints(runs);
  return (
    <>
      <ScoreCard run={latestRun} scores={scores}>
        {runControl}
      </ScoreCard>
      <LabSection run={latestRun} onSelect={setSelectedMeasurement} />
      <ImprovementSection run={latestRun} />
      <FieldSection field={latestRun.field} onSelect={setSelectedMeasurement} />
      <ScoreHistory points={scores} />
      <MeasurementSheet
        measurement={selectedMeasurement}
        onClose={() => setSelectedMeasurement(null)}
      />
    </>
  );
}

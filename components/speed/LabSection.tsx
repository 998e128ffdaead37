import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import { LAB_METRICS } from '~/contracts/speed';
import type { SpeedRun } from '~/lib/speed/speedRunStore';

import { MetricRow, type Measurement } from './MetricRow';

interface LabSectionProps {
  run: SpeedRun;
  onSelect: (measurement: Measurement) => void;
}

export function LabSection({ run, onSelect }: LabSectionProps) {
  const { t } = useTranslation('speed');
  return (
    <>
      <SectionHeader title={t('lab.title')} description={t(`lab.caption.${run.strategy}`)} />
      <ListCard>
        {LAB_METRICS.map((metric) => (
          <MetricRow
            key={metric}
            measurement={{ source: 'lab', metric, value: run.lab[metric] }}
            onPress={onSelect}
          />
        ))}
      </ListCard>
      {run.strategy === 'desktop' && (
        <Text variant="caption" color="muted" className="px-1">
          {t('lab.desktopNote')}
        </Text>
      )}
    </>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { FIELD_METRICS, type FieldData } from '~/contracts/speed';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { rateFieldMetrics, RATING_TONES } from '~/lib/speed/thresholds';

import { MetricRow, type Measurement } from './MetricRow';

interface FieldSectionProps {
  field: FieldData;
  onSelect: (measurement: Measurement) => void;
}

export function FieldSection({ field, onSelect }: FieldSectionProps) {
  const { t } = useTranslation('speed');
  const { formatDayRange } = useFormatter();
  const { metrics, period } =
    field.status === 'available' ? field : { metrics: null, period: null };
  const rating = metrics && rateFieldMetrics(metrics);
  const absence = field.status === 'failed' ? 'failed' : 'insufficient';

  return (
    <>
      <SectionHeader
        title={t('field.title')}
        description={
          period ? t('field.period', { range: formatDayRange(period) }) : t('field.caption')
        }
      />
      <ListCard>
        {rating ? (
          <ListRow
            leading={<IconTile icon={Users} tone={RATING_TONES[rating]} />}
            title={t(`field.verdict.${rating}`)}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={absence === 'failed' ? CloudOff : Users} tone="neutral" />}
            title={t(`field.${absence}`)}
            subtitle={t(`field.${absence}Hint`)}
          />
        )}
        {FIELD_METRICS.map((metric) => (
          <MetricRow
            key={metric}
            measurement={{ source: 'field', metric, value: metrics?.[metric] ?? null }}
            onPress={onSelect}
          />
        ))}
      </ListCard>
    </>
  );
}

import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeChip } from '~/components/ui/ChangeChip';
import { Chip } from '~/components/ui/Chip';
import { useFormatter } from '~/lib/i18n/useFormatter';
import type { ScorePoint } from '~/lib/runs/scorePoint';

/** The last of `points` against the one before it. Renders nothing until there are two. */
export function ScoreChange({ points }: { points: readonly ScorePoint[] }) {
  const { t } = useTranslation('runs', { keyPrefix: 'change' });
  const { formatDay, formatSigned } = useFormatter();
  const latest = points.at(-1);
  const previous = points.at(-2);
  if (!latest || !previous) return null;

  const difference = latest.score - previous.score;
  const isSameDay = dayjs(latest.ranAtMs).isSame(previous.ranAtMs, 'day');
  const label = t(isSameDay ? 'sinceLastRun' : 'sinceDay', {
    change: formatSigned(difference),
    day: formatDay(previous.ranAtMs),
  });
  return (
    <View className="mt-1 max-w-full flex-row">
      {difference === 0 ? (
        <Chip label={t('unchanged')} />
      ) : (
        <ChangeChip trend={difference > 0 ? 'better' : 'worse'} label={label} />
      )}
    </View>
  );
}

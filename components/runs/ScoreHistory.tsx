import { useTranslation } from 'react-i18next';

import { Card } from '~/components/ui/Card';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { TrendChart } from '~/components/ui/TrendChart';
import { useFormatter } from '~/lib/i18n/useFormatter';
import type { ScorePoint } from '~/lib/runs/scorePoint';

/** `points` is oldest first. Renders nothing until there are two. */
export function ScoreHistory({ points }: { points: readonly ScorePoint[] }) {
  const { t } = useTranslation('runs', { keyPrefix: 'history' });
  const { formatDay, formatInteger } = useFormatter();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first === last) return null;

  const count = points.length;
  return (
    <>
      <SectionHeader title={t('title')} description={t('runCount', { count })} />
      <Card>
        <TrendChart
          points={points.map(({ score, ranAtMs }) => ({
            label: formatDay(ranAtMs),
            value: score,
            description: t('point', { day: formatDay(ranAtMs), score }),
          }))}
          maxValue={100}
          formatAxisValue={formatInteger}
          summary={t('summary', { first: first.score, last: last.score, count })}
        />
      </Card>
    </>
  );
}

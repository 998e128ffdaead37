import { useTranslation } from 'react-i18next';

import { Card } from '~/components/ui/Card';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { TrendChart } from '~/components/ui/TrendChart';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { listScorePoints } from '~/lib/speed/scoreHistory';
import type { SpeedRun } from '~/lib/speed/speedRunStore';

/** Renders nothing until two runs have a score. `runs` is newest first. */
export function HistorySection({ runs }: { runs: SpeedRun[] }) {
  const { t } = useTranslation('speed');
  const { formatDay, formatInteger } = useFormatter();
  const points = listScorePoints(runs);
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last || first === last) return null;

  const count = points.length;
  return (
    <>
      <SectionHeader title={t('history.title')} description={t('history.runCount', { count })} />
      <Card>
        <TrendChart
          points={points.map(({ score, ranAtMs }) => ({
            label: formatDay(ranAtMs),
            value: score,
            description: `${formatDay(ranAtMs)} · ${t('history.point', { score })}`,
          }))}
          maxValue={100}
          formatAxisValue={formatInteger}
          summary={t('history.summary', { first: first.score, last: last.score, count })}
        />
      </Card>
    </>
  );
}

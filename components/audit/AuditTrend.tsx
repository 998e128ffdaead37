import { useTranslation } from 'react-i18next';

import { Card } from '~/components/ui/Card';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { TrendChart } from '~/components/ui/TrendChart';
import type { AuditHistory } from '~/lib/audit/auditRunStore';
import { useFormatter } from '~/lib/i18n/useFormatter';

/** Renders nothing until there are two runs. */
export function AuditTrend({ scores }: Pick<AuditHistory, 'scores'>) {
  const { t } = useTranslation('audit');
  const { formatDay, formatInteger } = useFormatter();
  const first = scores[0];
  const last = scores.at(-1);
  if (!first || !last || first === last) return null;

  const count = scores.length;
  return (
    <>
      <SectionHeader title={t('history.title')} description={t('history.runCount', { count })} />
      <Card>
        <TrendChart
          points={scores.map(({ score, ranAtMs }) => ({
            label: formatDay(ranAtMs),
            value: score,
            description: t('history.point', { day: formatDay(ranAtMs), score }),
          }))}
          maxValue={100}
          formatAxisValue={formatInteger}
          summary={t('history.summary', { first: first.score, last: last.score, count })}
        />
      </Card>
    </>
  );
}

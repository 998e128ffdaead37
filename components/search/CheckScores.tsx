import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { ListRow } from '~/components/ui/ListRow';
import { ScoreRing } from '~/components/ui/ScoreRing';
import { useSite } from '~/contexts/SiteContext';
import type { SiteChecks } from '~/lib/dashboard/siteChecks';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';

/** The latest audit and speed scores. Each row opens its tab. */
export function CheckScores({ checks }: { checks: SiteChecks }) {
  return (
    <ListCard>
      <ScoreRow tab="audit" run={checks.audit} />
      <ScoreRow tab="speed" run={checks.speed} />
    </ListCard>
  );
}

interface ScoreRowProps {
  tab: 'audit' | 'speed';
  run: { score: number | null; ranAtMs: number } | null;
}

function ScoreRow({ tab, run }: ScoreRowProps) {
  const { t } = useTranslation('search');
  const siteId = useSite().id;
  const lastUpdatedText = useLastUpdatedText(run?.ranAtMs);
  return (
    <ListRow
      leading={<ScoreRing score={run?.score ?? null} size="small" />}
      title={t(`checks.${tab}`)}
      subtitle={lastUpdatedText ?? t('checks.notRun')}
      onPress={() => router.navigate(`/sites/${siteId}/${tab}`)}
    />
  );
}

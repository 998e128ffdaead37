import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SslSheet } from '~/components/ssl/SslSheet';
import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { SEVERITY_TONES } from '~/lib/audit/findings';
import { runAudit } from '~/lib/audit/runAudit';
import type { SiteChecks } from '~/lib/dashboard/siteChecks';
import { useFormatter } from '~/lib/i18n/useFormatter';
import {
  listNextActions,
  MAX_NEXT_ACTION_COUNT,
  type NextAction,
  type OpportunitySignal,
} from '~/lib/insights/nextActions';
import { describeNextAction, NEXT_ACTION_NAMESPACES } from '~/lib/insights/nextActionText';
import type { SearchView } from '~/lib/search/searchView';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

/** `path` is where to act, under the site's route. Availability opens its sheet instead. */
const APPEARANCES = {
  indexingBlocked: { icon: Ban, tone: 'danger', path: 'audit?check=robots' },
  trafficDrop: { icon: TrendingDown, tone: 'danger', path: 'keywords' },
  failedChecks: { icon: Wrench, tone: 'warning', path: 'audit' },
  poorSpeed: { icon: Gauge, tone: 'warning', path: 'speed' },
  opportunity: { icon: Lightbulb, tone: 'accent', path: 'opportunities' },
  firstAudit: { icon: ListChecks, tone: 'accent', path: 'audit' },
  firstSpeedTest: { icon: Gauge, tone: 'accent', path: 'speed' },
} as const;

interface NextActionsProps {
  checks: SiteChecks;
  search: SearchView | null;
  opportunity: OpportunitySignal | null;
}

/** "Do this next": the site's most important actions, or that there are none. */
export function NextActions({ checks, search, opportunity }: NextActionsProps) {
  const { t } = useTranslation(NEXT_ACTION_NAMESPACES);
  const formatter = useFormatter();
  const runtime = useRuntime();
  const site = useSite();
  const canRun = useRunBlocker() === null;
  const [isSslSheetOpen, setIsSslSheetOpen] = useState(false);
  const actions = listNextActions({ ...checks, search }, opportunity).slice(
    0,
    MAX_NEXT_ACTION_COUNT
  );

  function openAction({ kind }: NextAction) {
    if (kind === 'availability') return setIsSslSheetOpen(true);
    if (canRun && kind === 'firstAudit') void runAudit(runtime, { site });
    if (canRun && kind === 'firstSpeedTest') void runSpeedTest(runtime, { site }, 'mobile');
    // Only Google says which pages lost clicks.
    const path =
      kind === 'trafficDrop' && search?.engines.includes('google')
        ? `breakdown?dimension=page&view=losers&weekEndDay=${search.week.current.range.endDay}`
        : APPEARANCES[kind].path;
    router.navigate(`/sites/${site.id}/${path}`);
  }

  return (
    <>
      <SectionHeader title={t('nextActions.title')} />
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.kind}
            {...describeNextAction(t, formatter, action)}
            leading={<ActionIcon action={action} />}
            onPress={() => openAction(action)}
          />
        ))}
        {actions.length === 0 && (
          <ListRow
            leading={<IconTile icon={Check} tone="success" />}
            title={t('nextActions.allClear.title')}
            subtitle={t('nextActions.allClear.subtitle')}
          />
        )}
      </ListCard>
      <SslSheet
        site={site}
        check={checks.sslCheck}
        isOpen={isSslSheetOpen}
        onClose={() => setIsSslSheetOpen(false)}
      />
    </>
  );
}

function ActionIcon({ action }: { action: NextAction }) {
  if (action.kind === 'availability') {
    return <IconTile icon={ShieldAlert} tone={SEVERITY_TONES[action.sslStatus.severity]} />;
  }
  const { icon, tone } = APPEARANCES[action.kind];
  return <IconTile icon={icon} tone={tone} />;
}

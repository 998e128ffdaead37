import { AUDIT_CHECKS, type AuditCheck } from '~/contracts/audit';
import type { AuditSummary } from '~/lib/audit/auditRunStore';
import { isIndexingBlocker } from '~/lib/audit/findings';
import type { SearchView } from '~/lib/search/searchView';
import type { SpeedScore } from '~/lib/speed/speedRunStore';
import { rateScore } from '~/lib/speed/thresholds';
import type { SslStatus } from '~/lib/ssl/sslStatus';

import { getHeadline } from './headline';

export const MAX_NEXT_ACTION_COUNT = 3;

/** What is known about a site. Null means that the check has not run. */
interface SiteSignals {
  sslStatus: SslStatus | null;
  audit: Pick<AuditSummary, 'severities' | 'reasons'> | null;
  search: Pick<SearchView, 'week' | 'isStale'> | null;
  speed: Pick<SpeedScore, 'score'> | null;
}

export interface OpportunitySignal {
  query: string;
  position: number;
}

export type NextAction =
  | { kind: 'availability'; sslStatus: SslStatus }
  | { kind: 'indexingBlocked' }
  | { kind: 'trafficDrop'; percent: number; lostClicks: number }
  | { kind: 'failedChecks'; checks: AuditCheck[] }
  | { kind: 'poorSpeed'; score: number }
  | ({ kind: 'opportunity' } & OpportunitySignal)
  | { kind: 'firstAudit' }
  | { kind: 'firstSpeedTest' };

/** Most important first. The checks that never ran come last, so that "all clear" is never a guess. */
const PRIORITY_ORDER: readonly NextAction['kind'][] = [
  'availability',
  'indexingBlocked',
  'trafficDrop',
  'failedChecks',
  'poorSpeed',
  'opportunity',
  'firstAudit',
  'firstSpeedTest',
];

/** Everything that there is to do for the site, most important first. */
export function listNextActions(
  { sslStatus, audit, search, speed }: SiteSignals,
  opportunity?: OpportunitySignal | null
): NextAction[] {
  const actions: NextAction[] = [];
  if (sslStatus && sslStatus.severity !== 'pass') actions.push({ kind: 'availability', sslStatus });

  const isBlocked = audit?.reasons.some(isIndexingBlocker) ?? false;
  if (isBlocked) actions.push({ kind: 'indexingBlocked' });

  const headline =
    search && !search.isStale && getHeadline(search.week.current, search.week.previous);
  if (headline && headline.kind === 'drop' && headline.isSignificant) {
    const { current, previous } = search.week;
    const lostClicks = (previous?.clicks ?? 0) - current.clicks;
    actions.push({ kind: 'trafficDrop', percent: headline.percent, lostClicks });
  }

  // The blocker above is the robots check's failure, and is not listed twice.
  const checks = AUDIT_CHECKS.filter(
    (check) => audit?.severities[check] === 'fail' && !(isBlocked && check === 'robots')
  );
  if (checks.length > 0) actions.push({ kind: 'failedChecks', checks });

  const score = speed?.score ?? null;
  if (score !== null && rateScore(score) === 'poor') actions.push({ kind: 'poorSpeed', score });

  if (opportunity)
    actions.push({ kind: 'opportunity', query: opportunity.query, position: opportunity.position });
  if (!audit) actions.push({ kind: 'firstAudit' });
  if (!speed) actions.push({ kind: 'firstSpeedTest' });
  return actions;
}

/** Something to fix, unlike an opportunity or a check that never ran. */
export function isProblem(action: NextAction): boolean {
  return getKindRank(action) <= PRIORITY_ORDER.indexOf('poorSpeed');
}

/** The site is losing visitors now or soon will, which is what the Dashboard counts. */
export function needsAttention([action]: readonly NextAction[]): boolean {
  return getKindRank(action) <= PRIORITY_ORDER.indexOf('trafficDrop');
}

/** Orders sites by their first action. A failure comes before a warning, and more lost clicks before fewer. */
export function compareByAttention(
  [first]: readonly NextAction[],
  [second]: readonly NextAction[]
): number {
  return getKindRank(first) - getKindRank(second) || getSeverity(second) - getSeverity(first);
}

/** A check that never ran is no sign of a problem, so it ranks with having nothing to do. */
function getKindRank(action: NextAction | undefined): number {
  const lastRank = PRIORITY_ORDER.indexOf('firstAudit');
  return action ? Math.min(PRIORITY_ORDER.indexOf(action.kind), lastRank) : lastRank;
}

/** Comparable only between actions of one kind. */
function getSeverity(action: NextAction | undefined): number {
  switch (action?.kind) {
    case 'availability':
      return (
        Number(action.sslStatus.severity === 'fail') +
        Number(action.sslStatus.state === 'unreachable')
      );
    case 'trafficDrop':
      return action.lostClicks;
    case 'failedChecks':
      return action.checks.length;
    case 'poorSpeed':
      return -action.score;
    default:
      return 0;
  }
}

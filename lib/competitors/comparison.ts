import { AUDIT_CHECKS, type AuditCheck, type Severity } from '~/contracts/audit';
import { SEVERITY_ORDER } from '~/lib/audit/findings';

/** Google indexes the mobile page, so that is the speed that sites are compared on. */
export const COMPARED_STRATEGY = 'mobile';

/** The latest results of the site or of one competitor. */
export interface ComparisonEntry {
  /** Null for the user's own site. */
  competitorId: string | null;
  domain: string;
  /** The mobile run. Its score is null when PageSpeed gave none. */
  speed: { score: number | null; ranAtMs: number } | null;
  audit: { score: number; ranAtMs: number; severities: Record<AuditCheck, Severity> } | null;
}

export interface ComparisonRow extends ComparisonEntry {
  /** By the mean of both scores; equal means share a rank. Null until two rows have both scores. */
  rank: number | null;
}

export const SCORE_COLUMNS = ['speed', 'audit'] as const;
export type ScoreColumn = (typeof SCORE_COLUMNS)[number];

export interface SortOrder {
  column: 'rank' | ScoreColumn;
  isBestFirst: boolean;
}

export const DEFAULT_SORT_ORDER: SortOrder = { column: 'rank', isBestFirst: true };

export function getScore(entry: ComparisonEntry, column: ScoreColumn): number | null {
  return entry[column]?.score ?? null;
}

export function findOwnRow(rows: ComparisonRow[]): ComparisonRow | undefined {
  return rows.find(({ competitorId }) => competitorId === null);
}

/** When the newest result arrived, or null if there is none. */
export function getLastRunTimeMs(rows: ComparisonEntry[]): number | null {
  const timesMs = rows.flatMap((row) =>
    SCORE_COLUMNS.flatMap((column) => row[column]?.ranAtMs ?? [])
  );
  return timesMs.length > 0 ? Math.max(...timesMs) : null;
}

function getScoreSum(entry: ComparisonEntry): number | null {
  const speedScore = getScore(entry, 'speed');
  const auditScore = getScore(entry, 'audit');
  return speedScore === null || auditScore === null ? null : speedScore + auditScore;
}

export function rankEntries(entries: ComparisonEntry[]): ComparisonRow[] {
  const descendingSums = entries
    .flatMap((entry) => getScoreSum(entry) ?? [])
    .sort((first, second) => second - first);
  return entries.map((entry) => {
    const sum = getScoreSum(entry);
    const isRanked = sum !== null && descendingSums.length > 1;
    return { ...entry, rank: isRanked ? descendingSums.indexOf(sum) + 1 : null };
  });
}

/** Rows without a value come last in both directions; equal rows keep their order. */
export function sortRows(rows: ComparisonRow[], { column, isBestFirst }: SortOrder) {
  const getValue = (row: ComparisonRow) =>
    column === 'rank' ? getScoreSum(row) : getScore(row, column);
  return [...rows].sort((first, second) => {
    const firstValue = getValue(first);
    const secondValue = getValue(second);
    if (firstValue === null || secondValue === null) {
      return Number(firstValue === null) - Number(secondValue === null);
    }
    return isBestFirst ? secondValue - firstValue : firstValue - secondValue;
  });
}

export type ComparisonTopic = 'speed' | AuditCheck;

/**
 * The topics on which the site beats most competitors, and those on which most beat it: speed first,
 * then the checks by the size of that majority. Null when they have no result in common.
 */
export function findLeadsAndTrails(
  rows: ComparisonRow[]
): Record<'leads' | 'trails', ComparisonTopic[]> | null {
  const ownRow = findOwnRow(rows);
  const shares = (['speed', ...AUDIT_CHECKS] as const).flatMap((topic) => {
    const ownValue = ownRow ? getTopicValue(ownRow, topic) : null;
    const values = rows.flatMap((row) => (row === ownRow ? [] : (getTopicValue(row, topic) ?? [])));
    if (ownValue === null || values.length === 0) return [];
    return {
      topic,
      worseShare: values.filter((value) => value < ownValue).length / values.length,
      betterShare: values.filter((value) => value > ownValue).length / values.length,
    };
  });
  if (shares.length === 0) return null;

  function listMajorityTopics(key: 'worseShare' | 'betterShare'): ComparisonTopic[] {
    const getPriority = (share: (typeof shares)[number]) =>
      share.topic === 'speed' ? Infinity : share[key];
    return shares
      .filter((share) => share[key] > 0.5)
      .sort((first, second) => getPriority(second) - getPriority(first))
      .map(({ topic }) => topic);
  }
  return { leads: listMajorityTopics('worseShare'), trails: listMajorityTopics('betterShare') };
}

function getTopicValue(entry: ComparisonEntry, topic: ComparisonTopic): number | null {
  if (topic === 'speed') return getScore(entry, 'speed');
  return entry.audit && SEVERITY_ORDER.indexOf(entry.audit.severities[topic]);
}

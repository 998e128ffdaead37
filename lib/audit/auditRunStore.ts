import type { AuditCheck, AuditResult, Severity } from '~/contracts/audit';
import type { AuditReason } from '~/contracts/auditReasons';
import type { SqlReader, SqlValue, Transaction } from '~/lib/database/database';
import type { RunOwner } from '~/lib/runs/runTarget';
import type { ScorePoint } from '~/lib/runs/scorePoint';

export const MAX_RUN_COUNT = 30;
/** The latest run, and the one that its "New" and "Fixed" marks compare it with. */
const DETAILED_RUN_COUNT = 2;

export interface AuditSummary extends RunOwner {
  score: number;
  severities: Record<AuditCheck, Severity>;
  reasons: AuditReason[];
  ranAtMs: number;
}

export interface AuditRun extends AuditResult {
  ranAtMs: number;
}

export interface AuditHistory {
  latestRun: AuditRun | null;
  previousRun: AuditRun | null;
  /** Oldest first. */
  scores: ScorePoint[];
}

export async function insertAuditRun(
  transaction: Transaction,
  { siteId, competitorId }: RunOwner,
  result: AuditResult,
  ranAtMs: number
): Promise<void> {
  const severities = Object.fromEntries(
    result.findings.map(({ check, severity }) => [check, severity])
  );
  const reasons = result.findings.flatMap(({ issues }) => issues.map(({ reason }) => reason));
  await transaction.run(
    `INSERT INTO audit_runs
       (site_id, competitor_id, score, ran_at_ms, severities_json, reasons_json, result_json)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      siteId,
      competitorId,
      result.score,
      ranAtMs,
      JSON.stringify(severities),
      JSON.stringify(reasons),
      JSON.stringify(result),
    ]
  );

  const selectOlderIds = `
    SELECT id FROM audit_runs WHERE site_id = ? AND competitor_id IS ?
    ORDER BY id DESC LIMIT -1 OFFSET ?`;
  await transaction.run(`DELETE FROM audit_runs WHERE id IN (${selectOlderIds})`, [
    siteId,
    competitorId,
    MAX_RUN_COUNT,
  ]);
  await transaction.run(
    `UPDATE audit_runs SET result_json = NULL WHERE id IN (${selectOlderIds})`,
    [siteId, competitorId, DETAILED_RUN_COUNT]
  );
}

/** The runs on the site itself. */
export async function readAuditHistory(reader: SqlReader, siteId: string): Promise<AuditHistory> {
  const rows = await reader.getAll<{ score: number; ranAtMs: number; resultJson: string | null }>(
    `SELECT score, ran_at_ms AS ranAtMs, result_json AS resultJson
     FROM audit_runs WHERE site_id = ? AND competitor_id IS NULL ORDER BY id`,
    [siteId]
  );
  const runs = rows.flatMap(({ resultJson, ranAtMs }) =>
    resultJson === null ? [] : [{ ...(JSON.parse(resultJson) as AuditResult), ranAtMs }]
  );
  return {
    latestRun: runs.at(-1) ?? null,
    previousRun: runs.at(-2) ?? null,
    scores: rows.map(({ score, ranAtMs }) => ({ score, ranAtMs })),
  };
}

/** The latest run of every audited site, without competitors. */
export function listSiteAuditSummaries(reader: SqlReader): Promise<AuditSummary[]> {
  return listLatestSummaries(reader, 'competitor_id IS NULL', []);
}

/** The latest run of one site and of each of its audited competitors. */
export function listComparisonAuditSummaries(
  reader: SqlReader,
  siteId: string
): Promise<AuditSummary[]> {
  return listLatestSummaries(reader, 'site_id = ?', [siteId]);
}

type SummaryRow = Omit<AuditSummary, 'severities' | 'reasons'> & {
  severitiesJson: string;
  reasonsJson: string;
};

async function listLatestSummaries(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[]
): Promise<AuditSummary[]> {
  const rows = await reader.getAll<SummaryRow>(
    `SELECT site_id AS siteId, competitor_id AS competitorId, score, ran_at_ms AS ranAtMs,
            severities_json AS severitiesJson, reasons_json AS reasonsJson
     FROM audit_runs
     WHERE id IN (
       SELECT max(id) FROM audit_runs WHERE ${condition} GROUP BY site_id, competitor_id
     )`,
    parameters
  );
  return rows.map(({ severitiesJson, reasonsJson, ...row }) => ({
    ...row,
    severities: JSON.parse(severitiesJson) as AuditSummary['severities'],
    reasons: JSON.parse(reasonsJson) as AuditSummary['reasons'],
  }));
}

import type { SpeedResult, Strategy } from '~/contracts/speed';
import type { SqlReader, Transaction } from '~/lib/database/database';
import type { RunOwner } from '~/lib/runs/runTarget';

/** Per site and strategy. A competitor keeps only its latest run. */
export const MAX_SITE_RUN_COUNT = 30;

export interface SpeedRun extends SpeedResult, RunOwner {
  strategy: Strategy;
  ranAtMs: number;
}

export type SpeedScore = Pick<SpeedRun, 'siteId' | 'strategy' | 'score' | 'ranAtMs'>;

interface SpeedRunRow extends Omit<SpeedRun, 'lab' | 'field' | 'improvements'> {
  labJson: string;
  fieldJson: string;
  improvementsJson: string;
}

const SELECT_RUNS = `
  SELECT site_id AS siteId, competitor_id AS competitorId, strategy, url, score,
    lab_json AS labJson, field_json AS fieldJson, improvements_json AS improvementsJson,
    ran_at_ms AS ranAtMs
  FROM speed_runs`;

function parseRow({ labJson, fieldJson, improvementsJson, ...columns }: SpeedRunRow): SpeedRun {
  return {
    ...columns,
    lab: JSON.parse(labJson) as SpeedRun['lab'],
    field: JSON.parse(fieldJson) as SpeedRun['field'],
    improvements: JSON.parse(improvementsJson) as SpeedRun['improvements'],
  };
}

/** The site's own runs, newest first. */
export async function listSpeedRuns(
  reader: SqlReader,
  siteId: string,
  strategy: Strategy
): Promise<SpeedRun[]> {
  const rows = await reader.getAll<SpeedRunRow>(
    `${SELECT_RUNS} WHERE site_id = ? AND competitor_id IS NULL AND strategy = ? ORDER BY id DESC`,
    [siteId, strategy]
  );
  return rows.map(parseRow);
}

/** The latest run of the site and of each of its competitors. */
export async function listLatestSpeedRuns(
  reader: SqlReader,
  siteId: string,
  strategy: Strategy
): Promise<SpeedRun[]> {
  const rows = await reader.getAll<SpeedRunRow>(
    `${SELECT_RUNS} WHERE id IN (
       SELECT MAX(id) FROM speed_runs WHERE site_id = ? AND strategy = ? GROUP BY competitor_id
     )`,
    [siteId, strategy]
  );
  return rows.map(parseRow);
}

/** One row per tested site: its latest mobile run or, if it has none, its latest desktop run. */
export function listLatestSpeedScores(reader: SqlReader): Promise<SpeedScore[]> {
  return reader.getAll<SpeedScore>(
    `SELECT site_id AS siteId, strategy, score, ran_at_ms AS ranAtMs FROM speed_runs
     WHERE id IN (
       SELECT COALESCE(MAX(CASE WHEN strategy = 'mobile' THEN id END), MAX(id))
       FROM speed_runs WHERE competitor_id IS NULL GROUP BY site_id
     )`
  );
}

export async function insertSpeedRun(transaction: Transaction, run: SpeedRun): Promise<void> {
  const owner = [run.siteId, run.competitorId, run.strategy];
  await transaction.run(
    `INSERT INTO speed_runs (site_id, competitor_id, strategy, url, score, lab_json, field_json,
       improvements_json, ran_at_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ...owner,
      run.url,
      run.score,
      JSON.stringify(run.lab),
      JSON.stringify(run.field),
      JSON.stringify(run.improvements),
      run.ranAtMs,
    ]
  );
  await transaction.run(
    `DELETE FROM speed_runs WHERE id IN (
       SELECT id FROM speed_runs WHERE site_id = ? AND competitor_id IS ? AND strategy = ?
       ORDER BY id DESC LIMIT -1 OFFSET ?
     )`,
    [...owner, run.competitorId === null ? MAX_SITE_RUN_COUNT : 1]
  );
}

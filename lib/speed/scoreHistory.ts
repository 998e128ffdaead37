import type { SpeedRun } from './speedRunStore';

type RunScore = Pick<SpeedRun, 'score' | 'ranAtMs'>;

interface ScorePoint {
  score: number;
  ranAtMs: number;
}

export interface ScoreChange {
  difference: number;
  sinceMs: number;
}

/** The runs that have a score, oldest first. `runs` is newest first. */
export function listScorePoints(runs: RunScore[]): ScorePoint[] {
  return runs.flatMap(({ score, ranAtMs }) => (score === null ? [] : { score, ranAtMs })).reverse();
}

/** The latest run against the last one before it that has a score. `runs` is newest first. */
export function getScoreChange([latestRun, ...earlierRuns]: RunScore[]): ScoreChange | null {
  const previous = listScorePoints(earlierRuns).pop();
  if (!latestRun || latestRun.score === null || !previous) return null;
  return { difference: latestRun.score - previous.score, sinceMs: previous.ranAtMs };
}

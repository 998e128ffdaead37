import type { ScorePoint } from '~/lib/runs/scorePoint';

import type { SpeedRun } from './speedRunStore';

/** The runs that have a score, oldest first. `runs` is newest first. */
export function listScorePoints(runs: Pick<SpeedRun, 'score' | 'ranAtMs'>[]): ScorePoint[] {
  return runs.flatMap(({ score, ranAtMs }) => (score === null ? [] : { score, ranAtMs })).reverse();
}

import { listScorePoints } from './scoreHistory';

it('lists the scores oldest first, without the runs that have none', () => {
  const runs = [80, null, 0].map((score, index) => ({ score, ranAtMs: 3 - index }));

  expect(listScorePoints(runs)).toEqual([
    { score: 0, ranAtMs: 1 },
    { score: 80, ranAtMs: 3 },
  ]);
});

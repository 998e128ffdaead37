import { getScoreChange, listScorePoints } from './scoreHistory';

const createRuns = (...scores) => scores.map((score, index) => ({ score, ranAtMs: 100 - index }));

it('plots the runs oldest first, without those that have no score', () => {
  expect(listScorePoints(createRuns(80, null, 0)).map(({ score }) => score)).toEqual([0, 80]);
});

it('compares the latest score with the last run that has one', () => {
  expect(getScoreChange(createRuns(80, null, 71, 60))).toEqual({ difference: 9, sinceMs: 98 });
});

it.each([[[80]], [[null, 70]]])('has no change for the scores %j', (scores) => {
  expect(getScoreChange(createRuns(...scores))).toBeNull();
});

import { isRecent } from './isRecent';

const NOW_MS = 5000;
const MAX_AGE_MS = 1000;

it.each([
  ['the current time', NOW_MS, true],
  ['a time just under the maximum age', NOW_MS - MAX_AGE_MS + 1, true],
  ['a time at the maximum age', NOW_MS - MAX_AGE_MS, false],
  ['a time in the future', NOW_MS + 1, false],
  ['a missing time', null, false],
])('judges %s', (_, timeMs, expected) => {
  expect(isRecent(timeMs, NOW_MS, MAX_AGE_MS)).toBe(expected);
});

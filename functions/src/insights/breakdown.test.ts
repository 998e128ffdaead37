import { comparePeriods, selectRows } from './breakdown';

function createPeriod(clicksByKey, isTruncated = false) {
  const entries = Object.entries(clicksByKey).map(([key, clicks]) => [
    key,
    { clicks, impressions: clicks * 10 + 1, position: 5 },
  ]);
  return { figuresByKey: new Map(entries), isTruncated };
}

const listKeys = (view, current, previous) =>
  selectRows(comparePeriods(current, previous), view).map(({ key }) => key);

const CURRENT = { rising: 30, falling: 5, steady: 9, arrived: 4, seenOnly: 0 };
const PREVIOUS = { rising: 10, falling: 45, steady: 9, gone: 7, seenOnlyBefore: 0 };

it.each([
  ['all', ['rising', 'steady', 'falling', 'arrived', 'seenOnly']],
  ['winners', ['rising', 'arrived']],
  ['losers', ['falling', 'gone']],
  ['new', ['arrived']],
  ['lost', ['gone']],
])('lists the %s view, largest first', (view, expectedKeys) => {
  expect(listKeys(view, createPeriod(CURRENT), createPeriod(PREVIOUS))).toEqual(expectedKeys);
});

it('counts a row missing from a truncated current list as neither lost nor a loser', () => {
  const periods = [createPeriod(CURRENT, true), createPeriod(PREVIOUS)];
  expect(listKeys('lost', ...periods)).toEqual([]);
  expect(listKeys('losers', ...periods)).toEqual(['falling']);
});

it('counts a row missing from a truncated previous list as neither new nor a winner', () => {
  const periods = [createPeriod(CURRENT), createPeriod(PREVIOUS, true)];
  expect(listKeys('new', ...periods)).toEqual([]);
  expect(listKeys('winners', ...periods)).toEqual(['rising']);
});

it('does not call a row lost while it still has impressions', () => {
  expect(listKeys('lost', createPeriod({ mug: 0 }), createPeriod({ mug: 8 }))).toEqual([]);
});

it('orders ties the same whichever order Google sends them in', () => {
  expect(listKeys('all', createPeriod({ b: 1, a: 1 }), createPeriod({}))).toEqual(['a', 'b']);
});

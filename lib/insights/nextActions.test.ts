import { compareByAttention, isProblem, listNextActions, needsAttention } from './nextActions';

const createSearch = (clicks, previousClicks, isStale = false) => ({
  isStale,
  week: {
    current: { clicks, impressions: 1000, position: 5 },
    previous: { clicks: previousClicks, impressions: 1000, position: 5 },
  },
});
const HEALTHY_SIGNALS = {
  sslStatus: { state: 'valid', severity: 'pass', daysLeft: 60 },
  audit: { severities: { meta: 'pass', title: 'warn' }, reasons: ['titleTooLong'] },
  search: createSearch(100, 100),
  speed: { score: 90 },
};
const EXPIRING = { sslStatus: { state: 'expiring', severity: 'warn', daysLeft: 10 } };
const UNREACHABLE = { sslStatus: { state: 'unreachable', severity: 'fail', daysLeft: 0 } };
const BLOCKED = { audit: { severities: { robots: 'fail' }, reasons: ['homeNoindex'] } };
const FAILED_AUDIT = { audit: { severities: { meta: 'fail' }, reasons: ['metaMissing'] } };

const listActions = (signals, opportunity) =>
  listNextActions({ ...HEALTHY_SIGNALS, ...signals }, opportunity);
const listKinds = (signals, opportunity) =>
  listActions(signals, opportunity).map(({ kind }) => kind);

describe('listNextActions', () => {
  it('is all clear for a healthy site', () => {
    expect(listKinds({})).toEqual([]);
  });

  it('orders every kind of problem by priority', () => {
    const signals = {
      ...EXPIRING,
      audit: { severities: { robots: 'fail', meta: 'fail' }, reasons: ['robotsBlocksGoogle'] },
      search: createSearch(40, 60),
      speed: { score: 10 },
    };
    expect(listKinds(signals, { query: 'mugs', position: 11 })).toEqual([
      'availability',
      'indexingBlocked',
      'trafficDrop',
      'failedChecks',
      'poorSpeed',
      'opportunity',
    ]);
  });

  it('works without an engine', () => {
    expect(listKinds({ ...UNREACHABLE, search: null })).toEqual(['availability']);
  });

  it('suggests the checks that never ran instead of an all-clear', () => {
    expect(listKinds({ audit: null, speed: null })).toEqual(['firstAudit', 'firstSpeedTest']);
  });

  it('does not list an indexing blocker again as a failed check', () => {
    expect(listKinds(BLOCKED)).toEqual(['indexingBlocked']);
  });

  it.each([
    ['a drop at the significance bound', createSearch(40, 60), ['trafficDrop']],
    ['a drop just within normal variation', createSearch(41, 60), []],
    ['a tiny site that lost all 4 clicks', createSearch(0, 4), []],
    ['a site without traffic', createSearch(0, 0), []],
    ['a huge site that lost 2%', createSearch(1_960_000, 2_000_000), ['trafficDrop']],
    ['a real rise', createSearch(600, 100), []],
    ['a drop in disconnected figures', createSearch(10, 600, true), []],
  ])('judges %s', (_name, search, expected) => {
    expect(listKinds({ search })).toEqual(expected);
  });

  it.each([
    [0, ['poorSpeed']],
    [49, ['poorSpeed']],
    [50, []],
    [null, []],
  ])('judges a speed score of %s', (score, expected) => {
    expect(listKinds({ speed: { score } })).toEqual(expected);
  });
});

describe('needsAttention', () => {
  it.each([
    ['an expiring certificate', EXPIRING, true],
    ['a real drop', { search: createSearch(10, 100) }, true],
    ['a failed audit check', FAILED_AUDIT, false],
    ['a healthy site', {}, false],
  ])('judges %s', (_name, signals, expected) => {
    expect(needsAttention(listActions(signals))).toBe(expected);
  });
});

describe('isProblem', () => {
  it.each([
    ['a poor speed score', { speed: { score: 20 } }, true],
    ['a check that never ran', { audit: null }, false],
  ])('judges %s', (_name, signals, expected) => {
    expect(isProblem(listActions(signals)[0])).toBe(expected);
  });
});

describe('compareByAttention', () => {
  it('puts the more urgent site first', () => {
    const expected = [
      UNREACHABLE,
      EXPIRING,
      BLOCKED,
      { search: createSearch(700, 1000) },
      { search: createSearch(10, 100) },
      FAILED_AUDIT,
      { speed: { score: 20 } },
      {},
    ].map((signals) => listActions(signals));
    expect([...expected].reverse().sort(compareByAttention)).toEqual(expected);
  });

  it('ranks a site that was never audited with a healthy one', () => {
    expect(compareByAttention(listActions({ audit: null }), listActions({}))).toBe(0);
  });
});

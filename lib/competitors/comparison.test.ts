import { AUDIT_CHECKS } from '~/contracts/audit';
import { createI18n } from '~/lib/i18n/createI18n';

import { rankEntries, sortRows } from './comparison';
import { describeLeadsAndTrails, describeRank } from './comparisonText';
import { parseCompetitorDomain } from './parseCompetitorDomain';

const t = createI18n('en').getFixedT('en', 'competitors');
const PASSED_CHECKS = Object.fromEntries(AUDIT_CHECKS.map((check) => [check, 'pass']));

/** The first result is the site's own. */
function createRows(...results) {
  return rankEntries(
    results.map(({ speed, audit, severities }, index) => ({
      competitorId: index === 0 ? null : `competitor${index}`,
      domain: `site${index}.example`,
      speed: speed === undefined ? null : { score: speed, ranAtMs: 0 },
      audit:
        audit === undefined
          ? null
          : { score: audit, ranAtMs: 0, severities: { ...PASSED_CHECKS, ...severities } },
    }))
  );
}

const listRanks = (...results) => createRows(...results).map(({ rank }) => rank);

describe('ranking', () => {
  it('ranks by the mean of both scores', () => {
    expect(listRanks({ speed: 90, audit: 50 }, { speed: 70, audit: 80 })).toEqual([2, 1]);
  });

  it('gives equal means one rank and skips the next', () => {
    expect(
      listRanks({ speed: 90, audit: 80 }, { speed: 80, audit: 90 }, { speed: 0, audit: 0 })
    ).toEqual([1, 1, 3]);
  });

  it('does not count a null score as 0', () => {
    expect(
      listRanks({ speed: null, audit: 100 }, { speed: 10, audit: 10 }, { speed: 20, audit: 20 })
    ).toEqual([null, 2, 1]);
  });

  it('names no leader while only one row has both scores', () => {
    expect(listRanks({ speed: 90, audit: 90 }, {})).toEqual([null, null]);
  });

  it.each([
    [50, 'You’re in the lead.'],
    [80, 'You share the lead.'],
    [90, 'You’re number 2 of 2.'],
  ])('describes a score of 80 against %i, ignoring untested rows', (speed, expectedText) => {
    const rows = createRows({ speed: 80, audit: 80 }, { speed, audit: 80 }, {});
    expect(describeRank(t, rows)).toBe(expectedText);
  });
});

it.each([
  [true, [90, 0, undefined]],
  [false, [0, 90, undefined]],
])('sorts an untested row last when isBestFirst is %s', (isBestFirst, expectedScores) => {
  const rows = sortRows(createRows({}, { speed: 0 }, { speed: 90 }), {
    column: 'speed',
    isBestFirst,
  });
  expect(rows.map(({ speed }) => speed?.score)).toEqual(expectedScores);
});

describe('the summary sentence', () => {
  const describeResults = (...results) => describeLeadsAndTrails(t, createRows(...results));

  it('names where the site leads and trails', () => {
    expect(
      describeResults(
        { speed: 90, audit: 80, severities: { meta: 'fail' } },
        { speed: 60, audit: 80, severities: { https: 'warn' } }
      )
    ).toBe('You lead on speed and connection security, but trail on meta descriptions.');
  });

  it('follows the majority of the competitors', () => {
    expect(describeResults({ speed: 70 }, { speed: 10 }, { speed: 71 }, { speed: 72 })).toMatch(
      /^You trail on speed/
    );
  });

  it('claims no lead on a check that most competitors pass too', () => {
    const weakResult = { audit: 89, severities: { title: 'fail' } };
    expect(describeResults({ audit: 100 }, { audit: 100 }, { audit: 100 }, weakResult)).toBe(
      'You’re roughly level with your competitors.'
    );
  });

  it('counts the topics after the first three', () => {
    const severities = {
      title: 'fail',
      meta: 'fail',
      headings: 'fail',
      alt: 'warn',
      https: 'fail',
    };
    expect(describeResults({ audit: 100 }, { audit: 50, severities })).toContain(
      'page titles, meta descriptions, headings and 2 more checks'
    );
  });

  it('is absent when the site and its competitors have no result in common', () => {
    expect(describeResults({ speed: 70 }, { audit: 100 })).toBeNull();
  });
});

it.each([
  [' HTTPS://Rival.example/shop?page=2 ', { domain: 'rival.example' }],
  ['blog.site0.example', { domain: 'blog.site0.example' }],
  ['https://www.site0.example', { problem: 'ownSite' }],
  ['WWW.SITE1.EXAMPLE', { problem: 'duplicate' }],
  ['rival', { problem: 'missingDot' }],
])('parses the competitor address %j as %j', (input, expectedResult) => {
  expect(parseCompetitorDomain(input, createRows({}, {}))).toEqual(expectedResult);
});

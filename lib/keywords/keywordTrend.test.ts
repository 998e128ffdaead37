import { filterKeywords } from './filterKeywords';
import { getKeywordChange, listPositionPoints, summarizeKeywords } from './keywordTrend';
import { sortKeywords } from './sortKeywords';

const EXACT_WINDOW = {
  range: { startDay: '2027-01-01', endDay: '2027-01-03' },
  isComparable: true,
  isApproximate: false,
  positionInterval: 'day',
};

const createFigures = (position) =>
  position === null ? null : { position, clicks: 100 - position, impressions: position * 100 };

function createKeyword(text, currentPosition = null, previousPosition = null) {
  const snapshot = {
    current: createFigures(currentPosition),
    previous: createFigures(previousPosition),
  };
  return { text, createdAtMs: text.length, snapshot };
}

const getTexts = (keywords) => keywords.map(({ text }) => text);

describe('getKeywordChange', () => {
  it('rates a lower position value as better', () => {
    const { snapshot } = createKeyword('mug', 7.4, 9);
    expect(getKeywordChange('position', snapshot, EXACT_WINDOW)).toEqual({
      trend: 'better',
      amount: 1.6,
    });
  });

  it('reports a keyword without earlier rows as new', () => {
    const { snapshot } = createKeyword('mug', 7.4);
    expect(getKeywordChange('position', snapshot, EXACT_WINDOW)).toEqual({
      trend: 'better',
      amount: null,
    });
  });

  it.each([{ isApproximate: true }, { isComparable: false }])(
    'reports no change without earlier rows when %j',
    (override) => {
      const { snapshot } = createKeyword('mug', 7.4);
      expect(getKeywordChange('position', snapshot, { ...EXACT_WINDOW, ...override })).toBeNull();
    }
  );
});

describe('summarizeKeywords', () => {
  it.each([
    [
      'improved',
      1,
      [
        [3, 4],
        [5, 4],
        [null, null],
      ],
    ],
    [
      'declined',
      2,
      [
        [3, 4],
        [5, 4],
        [9, 4],
      ],
    ],
    ['unchanged', 1, [[4.01, 4.04]]],
    [
      'withData',
      1,
      [
        [4, null],
        [null, 4],
      ],
    ],
    ['noData', 0, [[null, null]]],
  ])('reports %s for %i of the positions %j', (kind, matchCount, positions) => {
    const keywords = positions.map((pair) => createKeyword('mug', ...pair));
    expect(summarizeKeywords(keywords)).toEqual({ kind, matchCount, totalCount: positions.length });
  });
});

it('leaves a day without impressions as a gap in the position chart', () => {
  const positionsJson = JSON.stringify([{ day: '2027-01-02', position: 4 }]);
  const points = listPositionPoints({ positionsJson }, EXACT_WINDOW);
  expect(points.map(({ position }) => position)).toEqual([null, 4, null]);
});

describe('sortKeywords', () => {
  const keywords = [
    createKeyword('zil'),
    createKeyword('çanak', 9, 20),
    createKeyword('cezveler', 3, 2),
  ];

  it.each([
    ['position', ['cezveler', 'çanak', 'zil']],
    ['gain', ['çanak', 'cezveler', 'zil']],
    ['loss', ['cezveler', 'çanak', 'zil']],
    ['clicks', ['cezveler', 'çanak', 'zil']],
    ['impressions', ['çanak', 'cezveler', 'zil']],
    ['newest', ['cezveler', 'çanak', 'zil']],
    ['alphabetical', ['cezveler', 'çanak', 'zil']],
  ])('sorts by %s', (sortOrder, expectedTexts) => {
    expect(getTexts(sortKeywords(keywords, sortOrder, 'tr'))).toEqual(expectedTexts);
  });
});

it('finds a Turkish keyword from a filter typed without its accents', () => {
  const keywords = [createKeyword('led ışık'), createKeyword('lamba')];
  expect(getTexts(filterKeywords(keywords, 'ISIK'))).toEqual(['led ışık']);
});

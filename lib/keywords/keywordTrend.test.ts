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
  position === null ? null : { position, clicks: 10, impressions: 100 };

function createKeyword(text, currentPosition = null, previousPosition = null) {
  const snapshot = {
    current: createFigures(currentPosition),
    previous: createFigures(previousPosition),
  };
  return { text, snapshot };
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
  const KEYWORDS = {
    rising: createKeyword('rising', 3, 4),
    falling: createKeyword('falling', 5, 4),
    steady: createKeyword('steady', 4.01, 4.04),
    new: createKeyword('new', 4, null),
    lost: createKeyword('lost', null, 4),
  };

  it.each([
    ['improved', 1, ['rising', 'falling', 'lost']],
    ['declined', 2, ['rising', 'falling', 'falling']],
    ['unchanged', 1, ['steady']],
    ['withData', 1, ['new', 'lost']],
    ['noData', 0, ['lost']],
  ])('reports %s for %i of %j', (kind, matchCount, names) => {
    const keywords = names.map((name) => KEYWORDS[name]);
    expect(summarizeKeywords(keywords)).toEqual({ kind, matchCount, totalCount: names.length });
  });
});

it('leaves a day without impressions as a gap in the position chart', () => {
  const positionsJson = JSON.stringify([{ day: '2027-01-02', position: 4 }]);
  const points = listPositionPoints({ positionsJson }, EXACT_WINDOW);
  expect(points.map(({ position }) => position)).toEqual([null, 4, null]);
});

describe('sortKeywords', () => {
  const createRow = (text, createdAtMs, current, previousPosition) => ({
    text,
    createdAtMs,
    snapshot: { current, previous: { position: previousPosition } },
  });
  const keywords = [
    createRow('ayna', 2, null, null),
    createRow('çanak', 4, { position: 9, clicks: 30, impressions: 200 }, 20),
    createRow('cezve', 1, { position: 3, clicks: 20, impressions: 100 }, 3),
    createRow('demlik', 3, { position: 6, clicks: 25, impressions: 300 }, 2),
  ];

  it.each([
    ['position', ['cezve', 'demlik', 'çanak', 'ayna']],
    ['gain', ['çanak', 'cezve', 'demlik', 'ayna']],
    ['loss', ['demlik', 'cezve', 'çanak', 'ayna']],
    ['clicks', ['çanak', 'demlik', 'cezve', 'ayna']],
    ['impressions', ['demlik', 'çanak', 'cezve', 'ayna']],
    ['newest', ['çanak', 'demlik', 'ayna', 'cezve']],
    ['alphabetical', ['ayna', 'cezve', 'çanak', 'demlik']],
  ])('sorts by %s', (sortOrder, expectedTexts) => {
    expect(getTexts(sortKeywords(keywords, sortOrder, 'tr'))).toEqual(expectedTexts);
  });
});

it('finds a Turkish keyword from a filter typed without its accents', () => {
  const keywords = [createKeyword('led ışık'), createKeyword('lamba')];
  expect(getTexts(filterKeywords(keywords, 'ISIK'))).toEqual(['led ışık']);
});

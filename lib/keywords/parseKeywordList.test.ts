import { parseKeywordList } from './parseKeywordList';

const getKeywords = (input) => parseKeywordList(input).keywords;

describe('parseKeywordList', () => {
  it.each(['\n', '\r\n', '\r'])('reads one keyword a line when lines end in %j', (lineEnd) => {
    expect(getKeywords(`blue mug${lineEnd}vase${lineEnd}`)).toEqual(['blue mug', 'vase']);
  });

  it('drops blank lines without reporting them', () => {
    expect(parseKeywordList('\n \n\t\t\nvase\n\n')).toMatchObject({
      keywords: ['vase'],
      skippedLines: [],
    });
  });

  it('removes stray spaces and invisible characters', () => {
    expect(getKeywords('\uFEFF  blue \u00A0 mug\u200B ')).toEqual(['blue mug']);
  });

  it.each([
    'c++',
    'a|b',
    '"blue" mug',
    '[a] or [b]',
    '12" pan',
    '☕',
    '404',
    '1,000 cranes',
    '2. el araba',
    'keywords',
    'top 1,000,000 sites',
  ])('keeps %s as text', (text) => expect(getKeywords(text)).toEqual([text]));

  it.each(['mug, vase, bowl', 'mug;vase;bowl;', 'mug, vase,\nbowl'])(
    'splits the list %j',
    (input) => {
      expect(getKeywords(input)).toEqual(['mug', 'vase', 'bowl']);
    }
  );

  it('splits a list that is longer than one keyword may be', () => {
    const texts = Array.from({ length: 40 }, (_, index) => `mug ${index}`);
    expect(getKeywords(texts.join(', '))).toEqual(texts);
  });

  it.each([
    ['among lines without one', 'vase\nparis, france', {}],
    ['in a spreadsheet cell', 'paris, france\t12', {}],
    ['on request', 'paris, france', { separatorMode: 'keep' }],
  ])('keeps a comma %s', (_name, input, options) => {
    expect(parseKeywordList(input, options).keywords).toContain('paris, france');
  });

  it('splits at a comma among lines without one on request', () => {
    const { keywords } = parseKeywordList('vase\nmug, bowl', { separatorMode: 'split' });
    expect(keywords).toEqual(['vase', 'mug', 'bowl']);
  });

  it('reports a repeat in another case', () => {
    expect(parseKeywordList('İzmir\nizmir').skippedLines).toEqual([
      { text: 'izmir', reason: 'repeated' },
    ]);
  });

  it('keeps lowercase i and ı apart', () => {
    expect(getKeywords('sır\nsir')).toEqual(['sır', 'sir']);
  });

  it('reports a keyword that the site already tracks', () => {
    const { skippedLines } = parseKeywordList('IŞIK', { trackedTexts: ['ışık'] });
    expect(skippedLines).toEqual([{ text: 'IŞIK', reason: 'tracked' }]);
  });

  it('accepts 200 characters, counting an emoji as one', () => {
    expect(getKeywords('😀'.repeat(200))).toHaveLength(1);
  });

  it('reports a line of 201 characters and keeps the others', () => {
    expect(parseKeywordList(`${'a'.repeat(201)}\nvase`)).toMatchObject({
      keywords: ['vase'],
      skippedLines: [{ reason: 'tooLong' }],
    });
  });

  it('reads the keyword column of a Search Console export', () => {
    expect(parseKeywordList('Top queries\tClicks\tCTR\r\nblue mug\t412\t4.2%\r\n')).toEqual({
      keywords: ['blue mug'],
      skippedLines: [{ text: 'Top queries', reason: 'header' }],
      hasIgnoredColumns: true,
      separatorMode: null,
    });
  });

  it('skips the title and the total of a table', () => {
    const input = 'Rapor\n\nEn çok yapılan sorgular\tTıklama\nkupa\t4\nToplam\t4';
    expect(getKeywords(input)).toEqual(['kupa']);
  });

  it('passes over a column of row numbers', () => {
    expect(getKeywords('#\tAnahtar kelime\n1\tkupa\n2\tvazo')).toEqual(['kupa', 'vazo']);
  });

  it('keeps a numeric keyword that is in the keyword column', () => {
    expect(getKeywords('vase\tinformational\n404\tnavigational')).toEqual(['vase', '404']);
  });

  it('does not read a neighbouring cell when the keyword cell is empty', () => {
    expect(getKeywords('vase\t12\nmug\t3\n\t15')).toEqual(['vase', 'mug']);
  });

  it('removes the quotes of an export that quotes every cell', () => {
    expect(getKeywords('"blue mug"\r\n""\r\n"vase"')).toEqual(['blue mug', 'vase']);
  });

  it.each(['"blue mug"', '“blue mug”', '[blue mug]', '"blue mug", "blue mug"'])(
    'removes the quotes or brackets of %s',
    (input) => expect(getKeywords(input)).toEqual(['blue mug'])
  );

  it('reads a doubled quote inside a quoted cell as one', () => {
    expect(getKeywords('"12"" pan"\nvase')).toEqual(['12" pan', 'vase']);
  });

  it('joins a quoted cell that holds a line break', () => {
    expect(getKeywords('"blue\nmug"\r\nvase')).toEqual(['blue mug', 'vase']);
  });

  it.each(['- mug\n- vase', '• mug\n• vase', '1. mug\n2. vase'])(
    'removes the markers of %j',
    (input) => expect(getKeywords(input)).toEqual(['mug', 'vase'])
  );

  it('keeps ordinals that do not number the list', () => {
    expect(getKeywords('2. el araba\n2. el telefon')).toEqual(['2. el araba', '2. el telefon']);
  });

  it.each(['blue mug,412,9800,4.2%,3.2', 'blue mug;412;9800', '"blue mug","412","9800"'])(
    'reports the CSV row %s',
    (text) => expect(parseKeywordList(text).skippedLines).toEqual([{ text, reason: 'csvRow' }])
  );

  it('reports the rows under a CSV header', () => {
    const { skippedLines } = parseKeywordList('Keyword,Intent\nblue mug,commercial');
    expect(skippedLines.map(({ reason }) => reason)).toEqual(['header', 'csvRow']);
  });

  it('adds a selected query once when it was also typed', () => {
    const { keywords } = parseKeywordList('Vase', { selectedQueries: ['vase', 'mug;1;2'] });
    expect(keywords).toEqual(['Vase', 'mug;1;2']);
  });
});

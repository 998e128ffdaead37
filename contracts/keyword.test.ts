import { cleanKeyword, createKeywordIndex, keywordTextSchema, normalizeKeyword } from './keyword';

function doKeywordsMatch(first: string, second: string) {
  const index = createKeywordIndex();
  index.add(first, first);
  return index.findMatches(second).length === 1;
}

it.each([
  ['Blue Mug', 'blue mug'],
  ['İstanbul', 'istanbul'],
  ['I\u0307stanbul', 'istanbul'],
  ['IPHONE', 'iphone'],
  ['IŞIK', 'ışık'],
  ['KIRMIZI İP', 'kırmızı ip'],
  ['cafe\u0301', 'CAFÉ'],
  ['ΟΔΟΣ', 'οδος'],
])('matches "%s" with "%s", in both directions', (first, second) => {
  expect([doKeywordsMatch(first, second), doKeywordsMatch(second, first)]).toEqual([true, true]);
});

it.each([
  ['ısı', 'isi'],
  ['İSİ', 'ısı'],
  ['c++', 'c'],
  ['şal', 'sal'],
])('keeps "%s" and "%s" apart', (first, second) => {
  expect(doKeywordsMatch(first, second)).toBe(false);
});

it('finds both spellings that a capital I stands for', () => {
  const index = createKeywordIndex();
  for (const text of ['isi', 'ısı']) index.add(text, text);

  expect(index.findMatches('ISI')).toEqual(['isi', 'ısı']);
});

it('removes stray spaces, line breaks and invisible characters from pasted text', () => {
  expect(cleanKeyword('\uFEFF Blue\u00A0\t mu\u200Bg\r\n')).toBe('Blue mug');
});

it.each(['c++', 'a|b', '"mug"', '👩‍👩‍👧'])('leaves %s as it is', (text) => {
  expect(normalizeKeyword(text)).toBe(text);
});

it.each([
  ['blank text', ' \u200B', false],
  ['200 emoji', '🏺'.repeat(200), true],
  ['201 letters', 'a'.repeat(201), false],
])('checks the length of %s', (_description, text, isValid) => {
  expect(keywordTextSchema.safeParse(text).success).toBe(isValid);
});

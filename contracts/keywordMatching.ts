/** Counted in code points. */
export const MAX_KEYWORD_LENGTH = 200;

/**
 * Lowercases `text` identically in every locale. `İ` becomes `i`. A capital `I` is kept as a
 * wildcard, because its lowercase form is `i` in English and `ı` in Turkish.
 */
export function foldKeyword(text: string): string {
  return text
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ')
    .split('I')
    .map((part) => part.toLowerCase().replace(/i\u0307/g, 'i'))
    .join('I');
}

/** Equal for any two texts that match, so it indexes the candidates for `doKeywordsMatch`. */
export function getKeywordIndexKey(text: string): string {
  return foldKeyword(text).replace(/[Iı]/g, 'i');
}

/** Whether two keywords, or a keyword and an engine's query, are the same search. */
export function doKeywordsMatch(first: string, second: string): boolean {
  if (getKeywordIndexKey(first) !== getKeywordIndexKey(second)) return false;
  const secondCharacters = [...foldKeyword(second)];
  return [...foldKeyword(first)].every(
    (character, index) =>
      character === secondCharacters[index] || character === 'I' || secondCharacters[index] === 'I'
  );
}

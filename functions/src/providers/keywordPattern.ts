import { normalizeKeyword } from '~/contracts/keyword';

/** Google's limit on one filter expression. */
export const MAX_EXPRESSION_LENGTH = 4096;

const METACHARACTERS = /[\\.+*?()|[\]{}^$]/g;

/**
 * Case-insensitive matching does not equate the Turkish letters, so they are spelled out. An engine
 * that lowercases `İ` without a locale stores `i` followed by U+0307.
 */
const PATTERN_BY_LETTER: Record<string, string> = { i: '[iİ]\u0307?', I: '[iİı]\u0307?' };

/** A pattern for `keyword` as literal text, valid in RE2 and in JavaScript. Match it ignoring case. */
export function createKeywordPattern(keyword: string): string {
  return normalizeKeyword(keyword)
    .replace(METACHARACTERS, '\\$&')
    .replace(/[iI]/g, (letter) => PATTERN_BY_LETTER[letter] ?? letter);
}

/** An RE2 expression that matches exactly the queries in `keywords`. */
export function createExactExpression(keywords: readonly string[]): string {
  return `(?i)^(?:${keywords.map(createKeywordPattern).join('|')})$`;
}

/** Splits `keywords` into batches whose expression is within `MAX_EXPRESSION_LENGTH`. */
export function batchKeywords(keywords: readonly string[]): string[][] {
  const emptyLength = createExactExpression([]).length;
  const batches: { keywords: string[]; length: number }[] = [];
  for (const keyword of keywords) {
    const patternLength = createKeywordPattern(keyword).length;
    const batch = batches.at(-1);
    if (batch && batch.length + '|'.length + patternLength <= MAX_EXPRESSION_LENGTH) {
      batch.keywords.push(keyword);
      batch.length += '|'.length + patternLength;
    } else {
      batches.push({ keywords: [keyword], length: emptyLength + patternLength });
    }
  }
  return batches.map((batch) => batch.keywords);
}

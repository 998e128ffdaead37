import { z } from 'zod/v3';

/** In code points, so that an emoji counts as one character. */
export const MAX_KEYWORD_LENGTH = 200;

const INVISIBLE_CHARACTERS = /[\p{Cs}\u00AD\u200B\u200E\u200F]/gu;
const SEPARATORS = /[\s\p{Cc}]+/gu;

/** The text as it is stored and shown: composed, trimmed, with single spaces, in its typed case. */
export function cleanKeyword(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(SEPARATORS, ' ').trim().normalize('NFC');
}

export function isKeywordTooLong(text: string): boolean {
  return text.length > MAX_KEYWORD_LENGTH && [...text].length > MAX_KEYWORD_LENGTH;
}

export const keywordTextSchema = z
  .string()
  .refine((text) => cleanKeyword(text) !== '' && !isKeywordTooLong(text));

/**
 * Lowercases without a locale, so the result is the same on every device. `İ` becomes `i`. A capital
 * `I` stays `I`, because it is the capital of `i` in English and of `ı` in Turkish.
 */
export function normalizeKeyword(text: string): string {
  return cleanKeyword(text)
    .replace(/[^I]+/g, (segment) => segment.toLowerCase())
    .replaceAll('i\u0307', 'i');
}

interface KeywordIndex<Value> {
  add(text: string, value: Value): void;
  /** The values of every added keyword that matches `text`. `I` matches `i` and `ı`. */
  findMatches(text: string): Value[];
}

/** Matching is not transitive (`ISI` matches `isi` and `ısı`), so a `Map` cannot express it. */
export function createKeywordIndex<Value>(): KeywordIndex<Value> {
  const buckets = new Map<string, { normalizedText: string; value: Value }[]>();
  const getBucketKey = (normalizedText: string) => normalizedText.replace(/[Iı]/g, 'i');

  return {
    add(text, value) {
      const normalizedText = normalizeKeyword(text);
      const key = getBucketKey(normalizedText);
      buckets.set(key, [...(buckets.get(key) ?? []), { normalizedText, value }]);
    },
    findMatches(text) {
      const normalizedText = normalizeKeyword(text);
      return (buckets.get(getBucketKey(normalizedText)) ?? [])
        .filter((entry) => hasCompatibleLetters(entry.normalizedText, normalizedText))
        .map((entry) => entry.value);
    },
  };
}

/** Both texts are in one bucket, so they can differ only in `I`, `i` and `ı`. */
function hasCompatibleLetters(first: string, second: string): boolean {
  return first
    .split('')
    .every((letter, index) => letter === second[index] || letter === 'I' || second[index] === 'I');
}

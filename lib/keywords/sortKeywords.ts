import type { Language } from '~/contracts/language';

import { getPositionGain } from './keywordTrend';
import type { TrackedKeyword } from './trackedKeyword';

export const KEYWORD_SORT_ORDERS = [
  'position',
  'gain',
  'loss',
  'clicks',
  'impressions',
  'newest',
  'alphabetical',
] as const;
export type KeywordSortOrder = (typeof KEYWORD_SORT_ORDERS)[number];

type GetSortKey = (keyword: TrackedKeyword) => number | null | undefined;

/** The lowest key comes first. */
const SORT_KEYS: Record<Exclude<KeywordSortOrder, 'alphabetical'>, GetSortKey> = {
  position: ({ snapshot }) => snapshot?.current?.position,
  gain: ({ snapshot }) => negateValue(getPositionGain(snapshot)),
  loss: ({ snapshot }) => getPositionGain(snapshot),
  clicks: ({ snapshot }) => negateValue(snapshot?.current?.clicks),
  impressions: ({ snapshot }) => negateValue(snapshot?.current?.impressions),
  newest: ({ createdAtMs }) => -createdAtMs,
};

function negateValue(value: number | null | undefined): number | null {
  return typeof value === 'number' ? -value : null;
}

/** Keywords without the sorted figure come last. Ties keep their order. */
export function sortKeywords(
  keywords: readonly TrackedKeyword[],
  sortOrder: KeywordSortOrder,
  language: Language
): TrackedKeyword[] {
  if (sortOrder === 'alphabetical') {
    const collator = new Intl.Collator(language);
    return [...keywords].sort((first, second) => collator.compare(first.text, second.text));
  }
  return keywords
    .map((keyword) => ({ keyword, key: SORT_KEYS[sortOrder](keyword) ?? Number.MAX_VALUE }))
    .sort((first, second) => first.key - second.key)
    .map(({ keyword }) => keyword);
}

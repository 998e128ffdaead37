import { normalizeKeyword } from '~/contracts/keyword';

import type { Keyword } from './keywordStore';

/** Looser than keyword identity: a search for `isik` should also find `ışık`. */
export function createSearchKey(text: string): string {
  return normalizeKeyword(text).normalize('NFD').replace(/\p{M}/gu, '').replace(/[Iı]/g, 'i');
}

export function filterKeywords<Row extends Keyword>(
  keywords: readonly Row[],
  filterText: string
): readonly Row[] {
  const searchKey = createSearchKey(filterText);
  if (searchKey === '') return keywords;
  return keywords.filter(({ text }) => createSearchKey(text).includes(searchKey));
}

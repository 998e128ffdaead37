import { normalizeKeyword } from '~/contracts/keyword';

import type { Keyword } from './keywordStore';

/** Looser than keyword identity: a search for `isik` should also find `ışık`. */
function createSearchKey(normalizedText: string): string {
  return normalizedText.normalize('NFD').replace(/\p{M}/gu, '').replace(/[Iı]/g, 'i');
}

export function filterKeywords<Row extends Keyword>(
  keywords: readonly Row[],
  filterText: string
): readonly Row[] {
  const searchKey = createSearchKey(normalizeKeyword(filterText));
  if (searchKey === '') return keywords;
  return keywords.filter(({ normalizedText }) =>
    createSearchKey(normalizedText).includes(searchKey)
  );
}

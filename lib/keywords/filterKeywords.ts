import { createSearchKey } from '~/lib/i18n/createSearchKey';

import type { Keyword } from './keywordStore';

export function filterKeywords<Row extends Keyword>(
  keywords: readonly Row[],
  filterText: string
): readonly Row[] {
  const searchKey = createSearchKey(filterText);
  if (searchKey === '') return keywords;
  return keywords.filter(({ text }) => createSearchKey(text).includes(searchKey));
}

import { createKeywordIndex, isKeywordTooLong } from '~/contracts/keyword';
import { createSearchKey } from '~/lib/i18n/createSearchKey';

import { extractKeywordColumn } from './extractKeywordColumn';

export const SKIP_REASONS = ['tooLong', 'csvRow', 'tracked', 'repeated', 'header'] as const;
type SkipReason = (typeof SKIP_REASONS)[number];

export interface ParsedKeywordList {
  keywords: string[];
  /** Blank lines are not reported. */
  skippedLines: { text: string; reason: SkipReason }[];
  hasIgnoredColumns: boolean;
}

interface ParseOptions {
  /** The site's keywords. */
  trackedTexts?: readonly string[];
  /** Queries picked from the engine's list. They follow the input's keywords, unparsed. */
  selectedQueries?: readonly string[];
}

/** The keyword column's title in the exports of Search Console and common keyword tools. */
const HEADER_PATTERN =
  /^"?(?:keywords?|(?:top |search )?quer(?:y|ies)|anahtar kelime(?:ler)?|(?:en cok yapilan )?sorgu(?:lar)?)"?(?:([,;])|$)/;
const MAX_HEADER_ROW_COUNT = 6;
const TOTAL_PATTERN = /^(grand |genel )?(total|toplam)$/i;
/** Two numeric fields after the first field, as in `blue mug,412,9800`. */
const CSV_ROW_PATTERN = /[^\d,;]([,;])"?\d[\d.]*"?\1"?\d|,\d+,\d+,[\d.]+%|;\d+;\d/;

/** Reads typed or pasted text with one keyword a line. */
export function parseKeywordList(
  input: string,
  { trackedTexts = [], selectedQueries = [] }: ParseOptions = {}
): ParsedKeywordList {
  const { texts, hasIgnoredColumns } = extractKeywordColumn(input);
  const lineErrors = listLineErrors(texts, hasIgnoredColumns);
  const seenKeywords = createKeywordIndex<'tracked' | 'repeated'>();
  for (const text of trackedTexts) seenKeywords.add(text, 'tracked');

  const parsedList: ParsedKeywordList = { keywords: [], skippedLines: [], hasIgnoredColumns };
  for (const [index, text] of [...texts, ...selectedQueries].entries()) {
    const reason = lineErrors[index] ?? seenKeywords.findMatches(text)[0];
    if (reason) {
      parsedList.skippedLines.push({ text, reason });
    } else {
      parsedList.keywords.push(text);
      seenKeywords.add(text, 'repeated');
    }
  }
  return parsedList;
}

/** A keyword may hold commas, so CSV rows are refused with their reason and never split by guess. */
function listLineErrors(texts: readonly string[], isTable: boolean): (SkipReason | null)[] {
  // A table can have title rows above its heading, and a total under its last row.
  const headers = texts
    .slice(0, isTable ? MAX_HEADER_ROW_COUNT : 1)
    .map((text) => HEADER_PATTERN.exec(createSearchKey(text)));
  const headerIndex = texts.length > 1 ? headers.findIndex(Boolean) : -1;
  const csvDelimiter = headers[headerIndex]?.[1];

  return texts.map((text, index) => {
    const isTotal = isTable && index === texts.length - 1 && TOTAL_PATTERN.test(text);
    if (index <= headerIndex || isTotal) return 'header';
    if (isKeywordTooLong(text)) return 'tooLong';
    if (isTable) return null;
    const isCsvRow = csvDelimiter ? text.includes(csvDelimiter) : CSV_ROW_PATTERN.test(text);
    return isCsvRow ? 'csvRow' : null;
  });
}

import { cleanKeyword, createKeywordIndex, isKeywordTooLong } from '~/contracts/keyword';
import { createSearchKey } from '~/lib/i18n/createSearchKey';

import { extractKeywordColumn, removeEnclosingQuotes } from './extractKeywordColumn';

export const SKIP_REASONS = ['tooLong', 'csvRow', 'tracked', 'repeated', 'header'] as const;
type SkipReason = (typeof SKIP_REASONS)[number];

/** Whether commas and semicolons separate keywords or are part of them. */
export type SeparatorMode = 'split' | 'keep';

export interface ParsedKeywordList {
  keywords: string[];
  /** Blank lines are not reported. */
  skippedLines: { text: string; reason: SkipReason }[];
  hasIgnoredColumns: boolean;
  /** Null when no line has a comma or semicolon that could separate keywords. */
  separatorMode: SeparatorMode | null;
}

interface ParseOptions {
  /** The site's keywords. */
  trackedTexts?: readonly string[];
  /** Queries picked from the engine's list. They follow the input's keywords, unparsed. */
  selectedQueries?: readonly string[];
  /** Defaults to `split` if each line before the last has a separator, unlike a list of queries. */
  separatorMode?: SeparatorMode | null;
}

/** The keyword column's title in the exports of Search Console and common keyword tools. */
const HEADER_PATTERN =
  /^"?(?:keywords?|(?:top |search )?quer(?:y|ies)|anahtar kelime(?:ler)?|(?:en cok yapilan )?sorgu(?:lar)?)"?(?:([,;])|$)/;
const MAX_HEADER_ROW_COUNT = 6;
const TOTAL_PATTERN = /^(grand |genel )?(total|toplam)$/i;
/** Two numeric fields after the first field, as in `blue mug,412,9800`. */
const CSV_ROW_PATTERN = /[^\d,;]([,;])"?\d[\d.]*"?\1"?\d|,\d+,\d+,[\d.]+%|;\d+;\d/;
/** The comma of `1,000 cranes` separates nothing. */
const SEPARATOR_PATTERN = /[,;](?!\d)/;

/** Reads typed or pasted text with one keyword a line, or with commas between keywords. */
export function parseKeywordList(
  input: string,
  { trackedTexts = [], selectedQueries = [], separatorMode: chosenMode }: ParseOptions = {}
): ParsedKeywordList {
  const { texts, hasIgnoredColumns } = extractKeywordColumn(input);
  const lineErrors = listLineErrors(texts, hasIgnoredColumns);
  const separatorMode = hasIgnoredColumns
    ? null
    : getSeparatorMode(
        texts.filter((_, index) => !lineErrors[index]),
        chosenMode
      );
  const seenKeywords = createKeywordIndex<'tracked' | 'repeated'>();
  for (const text of trackedTexts) seenKeywords.add(text, 'tracked');

  const keywords: string[] = [];
  const skippedLines: ParsedKeywordList['skippedLines'] = [];
  function addKeyword(text: string) {
    const reason = isKeywordTooLong(text) ? 'tooLong' : seenKeywords.findMatches(text)[0];
    if (reason) {
      skippedLines.push({ text, reason });
    } else {
      keywords.push(text);
      seenKeywords.add(text, 'repeated');
    }
  }

  for (const [index, text] of texts.entries()) {
    const reason = lineErrors[index];
    if (reason) skippedLines.push({ text, reason });
    else if (separatorMode === 'split') splitLine(text).forEach(addKeyword);
    else addKeyword(text);
  }
  selectedQueries.forEach(addKeyword);
  return { keywords, skippedLines, hasIgnoredColumns, separatorMode };
}

function getSeparatorMode(
  lines: readonly string[],
  chosenMode?: SeparatorMode | null
): SeparatorMode | null {
  const hasSeparator = (line: string) => SEPARATOR_PATTERN.test(line);
  if (!lines.some(hasSeparator)) return null;
  // The last line of a typed list needs no comma.
  return chosenMode ?? (lines.slice(0, -1).every(hasSeparator) ? 'split' : 'keep');
}

function splitLine(line: string): string[] {
  return line.split(SEPARATOR_PATTERN).map(cleanKeyword).map(removeEnclosingQuotes).filter(Boolean);
}

/** The other fields of a CSV row are figures, not keywords, so the row is refused and never split. */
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
    if (isTable) return null;
    const isCsvRow = csvDelimiter ? text.includes(csvDelimiter) : CSV_ROW_PATTERN.test(text);
    return isCsvRow ? 'csvRow' : null;
  });
}

import {
  cleanKeyword,
  createKeywordIndex,
  isKeywordTooLong,
  normalizeKeyword,
} from '~/contracts/keyword';

export const SKIP_REASONS = ['tooLong', 'csvRow', 'tracked', 'repeated', 'header'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedLine {
  text: string;
  reason: SkipReason;
}

export interface ParsedKeywordList {
  keywords: string[];
  /** Blank lines are not reported. */
  skippedLines: SkippedLine[];
  /** True if a row had several tab-separated cells, of which one was read. */
  hasIgnoredColumns: boolean;
}

/** The first column's title in Search Console's and common keyword tools' exports. */
const HEADER_PATTERN =
  /^(keywords?|(top |search )?quer(y|ies)|anahtar kelime(ler)?|(en çok yapılan )?sorgu(lar)?)([,;]|$)/;
const NUMBER_CELL_PATTERN = /^[-+%]?[\d.,\s]+%?$/;
/** Two numeric fields after a text field, as in `blue mug,412,9800`. */
const CSV_ROW_PATTERN = /[^\d,;]([,;])"?\d[\d.,]*"?\1"?\d|,\d+,\d+,[\d.]+%|;\d+;\d/;
const LIST_MARKER_PATTERN = /^([-*•–]|\d+[.)]) /;
const QUOTED_CELL_PATTERN = /^"([^"\t]*)"(?=\t|$)/gm;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/g;

interface ParseOptions {
  /** The site's keywords. */
  trackedTexts?: readonly string[];
  /** Queries picked from the engine's list. They follow the input's keywords, unparsed. */
  selectedQueries?: readonly string[];
}

/** Reads typed or pasted text with one keyword a line. */
export function parseKeywordList(
  input: string,
  { trackedTexts = [], selectedQueries = [] }: ParseOptions = {}
): ParsedKeywordList {
  const rows = splitRows(input);
  const texts = removeListMarkers(rows.map(selectKeywordCell));
  const seenKeywords = createKeywordIndex<'tracked' | 'repeated'>();
  for (const text of trackedTexts) seenKeywords.add(text, 'tracked');

  const keywords: string[] = [];
  const skippedLines: SkippedLine[] = [];
  for (const [index, text] of [...texts, ...selectedQueries].entries()) {
    const reason = findLineError(texts, index) ?? seenKeywords.findMatches(text)[0];
    if (reason) {
      skippedLines.push({ text, reason });
    } else {
      keywords.push(text);
      seenKeywords.add(text, 'repeated');
    }
  }
  return { keywords, skippedLines, hasIgnoredColumns: rows.some((cells) => cells.length > 1) };
}

/** The non-empty cells of each non-empty row. A spreadsheet separates cells with tabs. */
function splitRows(input: string): string[][] {
  return input
    .replace(QUOTED_CELL_PATTERN, unwrapMultilineCell)
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.split('\t').map(cleanKeyword).filter(Boolean))
    .filter((cells) => cells.length > 0);
}

/** A spreadsheet quotes a copied cell that holds a line break. Any other quotes are the user's. */
function unwrapMultilineCell(quotedCell: string, content: string): string {
  const singleLine = content.replace(LINE_BREAK_PATTERN, ' ');
  return singleLine === content ? quotedCell : singleLine;
}

/** Passes over a column of row numbers. A row of numbers alone, such as `404`, keeps its first. */
function selectKeywordCell(cells: string[]): string {
  const isKeywordCell = (cell: string) => cell !== '#' && !NUMBER_CELL_PATTERN.test(cell);
  return cells.find(isKeywordCell) ?? cells[0] ?? '';
}

/** Only when every line has one, because a single `2. el araba` is a keyword. */
function removeListMarkers(texts: string[]): string[] {
  const markers = texts.map((text) => LIST_MARKER_PATTERN.exec(text)?.[0]);
  const isBulleted = markers.every((marker) => marker && !/\d/.test(marker));
  const isNumbered = markers.every((marker, index) => marker && parseInt(marker) === index + 1);
  return texts.length > 1 && (isBulleted || isNumbered)
    ? texts.map((text) => text.replace(LIST_MARKER_PATTERN, ''))
    : texts;
}

function findLineError(texts: readonly string[], index: number): SkipReason | null {
  const text = texts[index];
  if (text === undefined) return null;
  if (index === 0 && texts.length > 1 && HEADER_PATTERN.test(normalizeKeyword(text)))
    return 'header';
  if (isKeywordTooLong(text)) return 'tooLong';
  return CSV_ROW_PATTERN.test(text) ? 'csvRow' : null;
}

import { cleanKeyword } from '~/contracts/keyword';

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/g;
const QUOTED_CELL_PATTERN = /^"([^"\t]*)"(?=\t|$)/gm;
const ENCLOSED_TEXT_PATTERN = /^(?:"((?:[^"]|"")*)"|[“[]([^“”[\]]*)[”\]])$/;
const LIST_MARKER_PATTERN = /^([-*•–]|\d+[.)]) /;

/** The cleaned, non-empty keyword cells of text that was typed or copied from a spreadsheet. */
export function extractKeywordColumn(input: string) {
  const rows = input
    .replace(QUOTED_CELL_PATTERN, unwrapMultilineCell)
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.split('\t').map(cleanKeyword));
  const hasIgnoredColumns = rows.some((cells) => cells.filter(Boolean).length > 1);
  const columnIndex = findKeywordColumnIndex(rows);
  // In a single column a tab is only indentation.
  const cells = hasIgnoredColumns ? rows.map((row) => row[columnIndex] ?? '') : rows.flat();
  const texts = removeListMarkers(cells.map(removeEnclosingQuotes).filter(Boolean));
  return { texts, hasIgnoredColumns };
}

/** A spreadsheet quotes a copied cell that holds a line break. */
function unwrapMultilineCell(quotedCell: string, content: string): string {
  const singleLine = content.replace(LINE_BREAK_PATTERN, ' ');
  return singleLine === content ? quotedCell : singleLine;
}

/** Exports quote a cell and double the quotes inside it; Google Ads writes `[exact match]`. */
export function removeEnclosingQuotes(text: string): string {
  const [, quotedText, enclosedText] = ENCLOSED_TEXT_PATTERN.exec(text) ?? [];
  return cleanKeyword(quotedText?.replaceAll('""', '"') ?? enclosedText ?? text);
}

/** The column where most rows have their first text, which passes over a column of row numbers. */
function findKeywordColumnIndex(rows: readonly string[][]): number {
  const rowCounts = new Map<number, number>();
  for (const cells of rows) {
    const index = cells.findIndex((cell) => /\p{L}/u.test(cell));
    if (index >= 0) rowCounts.set(index, (rowCounts.get(index) ?? 0) + 1);
  }
  const [mostCommon] = [...rowCounts].sort(
    ([firstIndex, firstCount], [secondIndex, secondCount]) =>
      secondCount - firstCount || firstIndex - secondIndex
  );
  return mostCommon?.[0] ?? 0;
}

/** Only when every line has one, and numbers count from 1: `2. el araba` is a keyword. */
function removeListMarkers(texts: string[]): string[] {
  const markers = texts.map((text) => LIST_MARKER_PATTERN.exec(text)?.[0]);
  const isBulleted = markers.every((marker) => marker && !/\d/.test(marker));
  const isNumbered = markers.every((marker, index) => marker && parseInt(marker) === index + 1);
  return texts.length > 1 && (isBulleted || isNumbered)
    ? texts.map((text) => text.replace(LIST_MARKER_PATTERN, ''))
    : texts;
}

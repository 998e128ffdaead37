/** Text as a reader counts it: composed characters and single spaces. */
export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return text.replace(/[\u{10000}-\u{10ffff}]/gu, '_').length;
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Half a surrogate pair is not valid text.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Cuts `text` to `maxLength` code points, at the end of a word if it has one, and adds an ellipsis. */
export function truncateSnippet(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const head = codePoints.slice(0, maxLength).join('');
  const wordEndIndex = codePoints[maxLength] === ' ' ? head.length : head.lastIndexOf(' ');
  return `${wordEndIndex > 0 ? head.slice(0, wordEndIndex) : head} …`;
}

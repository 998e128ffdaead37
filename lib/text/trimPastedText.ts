const ENCLOSING_CHARACTER = /[\s\u200B-\u200F"'“”‘’«»<>]/;

/**
 * Removes the whitespace, zero-width characters, quotes and angle brackets that come along when text
 * is copied, and any of `extraCharacters`, from both ends.
 */
export function trimPastedText(text: string, extraCharacters = ''): string {
  const isEnclosing = (character: string) =>
    ENCLOSING_CHARACTER.test(character) || extraCharacters.includes(character);
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && isEnclosing(text.charAt(startIndex))) startIndex++;
  while (endIndex > startIndex && isEnclosing(text.charAt(endIndex - 1))) endIndex--;
  return text.slice(startIndex, endIndex);
}

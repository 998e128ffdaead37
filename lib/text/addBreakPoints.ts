/** A shorter word fits on one line of a row at 320 pt. */
const DEFAULT_MIN_WORD_LENGTH = 24;

/**
 * Lets the long domains and URLs in `text` wrap before a dot, as they already do after a hyphen. The
 * result holds zero-width spaces, so it is for display only.
 */
export function addBreakPoints(text: string, minWordLength = DEFAULT_MIN_WORD_LENGTH): string {
  return text.replace(/\S+/g, (word) =>
    word.length < minWordLength ? word : word.replace(/\.(?=[^.])/g, '\u200B.')
  );
}

/** Splits the app's own copy at its `**` marks, which enclose the name of a menu or button. */
export function splitBoldText(text: string): { text: string; isBold: boolean }[] {
  return text.split('**').map((part, index) => ({ text: part, isBold: index % 2 === 1 }));
}

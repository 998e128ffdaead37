/** Markup that is safe to insert. Only the `html` tag makes one. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every value except `Html`, so that text always stays text. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + toMarkup(values[index])).join('') };
}

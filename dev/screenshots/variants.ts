import { languageSchema, type Language } from '~/contracts/language';

export const PHONES = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  width: keyof typeof PHONES;
  /** `full` lengthens the viewport until nothing scrolls; `large-text` scales fonts to 130%. */
  mode?: 'full' | 'large-text';
}

export function getVariantName({ language, colorScheme, width, mode }: Variant): string {
  return [language, colorScheme, width, mode].filter(Boolean).join('-');
}

const BASE_VARIANTS = languageSchema.options.flatMap((language) =>
  ([390, 320] as const).flatMap((width) =>
    (['light', 'dark'] as const).map((colorScheme): Variant => ({ language, colorScheme, width }))
  )
);

// A language's variants share one page in this order. `full` is last, because it resets scrolling.
export const ALL_VARIANTS: Variant[] = [
  ...BASE_VARIANTS,
  { language: 'tr', colorScheme: 'light', width: 320, mode: 'large-text' },
  { language: 'en', colorScheme: 'light', width: 390, mode: 'full' },
  { language: 'tr', colorScheme: 'dark', width: 320, mode: 'full' },
];

export const QUICK_VARIANTS: Variant[] = [
  { language: 'en', colorScheme: 'light', width: 390 },
  { language: 'en', colorScheme: 'dark', width: 320 },
  { language: 'en', colorScheme: 'light', width: 390, mode: 'full' },
];

/** Each language, scheme and width appears twice on the contact sheet. */
export const CONTACT_SHEET_VARIANT_NAMES = [
  'en-light-390',
  'tr-dark-390',
  'en-dark-320',
  'tr-light-320',
  'tr-light-320-large-text',
];

export const CONTACT_SHEET_VARIANTS = ALL_VARIANTS.filter(
  (variant) => variant.mode || CONTACT_SHEET_VARIANT_NAMES.includes(getVariantName(variant))
);

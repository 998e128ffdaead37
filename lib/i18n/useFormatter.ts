import { useTranslation } from 'react-i18next';

import { languageSchema, type Language } from '~/contracts/language';

import { createFormatter, type Formatter } from './formatter';

const FORMATTERS = { en: createFormatter('en'), tr: createFormatter('tr') };

/** The language that the screens are in now. */
export function useCurrentLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}

export function useFormatter(): Formatter {
  return FORMATTERS[useCurrentLanguage()];
}

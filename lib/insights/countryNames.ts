import { getName, registerLocale } from 'i18n-iso-countries';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import turkishCountries from 'i18n-iso-countries/langs/tr.json';

import { languageSchema, type Language } from '~/contracts/language';

// Hermes has no Intl.DisplayNames.
registerLocale(englishCountries);
registerLocale(turkishCountries);

/** The library's first English name for these is a formal one, such as "Russian Federation". */
const FORMAL_NAME_CODES = ['chn', 'gmb', 'irn', 'mkd', 'pse', 'rus', 'twn', 'tza', 'usa'];

/** Names in common use that the library lacks. */
const INFORMAL_NAMES: Record<string, string[]> = {
  gbr: ['England', 'Scotland', 'Wales', 'İngiltere'],
  nld: ['Holland'],
};

/** `code` is a lowercase ISO 3166 alpha-3 code. Undefined for Google's `zzz`, an unknown region. */
export function getCountryName(code: string, language: Language): string | undefined {
  const isFormal = language === 'en' && FORMAL_NAME_CODES.includes(code);
  return getName(code, language, { select: isFormal ? 'alias' : 'official' });
}

/** Every name that a search may use for the country, in any of the app's languages. */
export function listCountryNames(code: string): string[] {
  const names = languageSchema.options.flatMap(
    (language) => getName(code, language, { select: 'all' }) ?? []
  );
  return [...names, ...(INFORMAL_NAMES[code] ?? [])];
}

import { getName, registerLocale } from 'i18n-iso-countries';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import turkishCountries from 'i18n-iso-countries/langs/tr.json';
import type { TFunction } from 'i18next';

import type { BreakdownDimension } from '~/contracts/insights';
import type { Language } from '~/contracts/language';
import { getBareDomain } from '~/lib/sites/parseDomain';
import { getDisplayPath, getDisplayUrl, parseWebUrl } from '~/lib/urls/displayUrl';

// Hermes has no Intl.DisplayNames.
registerLocale(englishCountries);
registerLocale(turkishCountries);

const DEVICES = ['MOBILE', 'DESKTOP', 'TABLET'] as const;

interface LabelContext {
  t: TFunction<'insights'>;
  language: Language;
  siteDomain: string;
}

/** A breakdown row's key in the user's words, for the screens and the report alike. */
export function getRowLabel(
  { t, language, siteDomain }: LabelContext,
  dimension: BreakdownDimension,
  key: string
): string {
  switch (dimension) {
    case 'query':
      return key;
    case 'country':
      return getName(key, language, { select: 'alias' }) ?? t('unknownCountry');
    case 'device': {
      const device = DEVICES.find((candidate) => candidate === key);
      return device ? t(`devices.${device}`) : key;
    }
    case 'page': {
      const host = parseWebUrl(key)?.hostname ?? '';
      if (getBareDomain(host) !== getBareDomain(siteDomain)) return getDisplayUrl(key);
      const path = getDisplayPath(key);
      return path === '/' ? t('homePage') : path;
    }
  }
}

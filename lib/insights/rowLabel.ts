import type { TFunction } from 'i18next';

import type { BreakdownDimension } from '~/contracts/insights';
import type { Language } from '~/contracts/language';
import { getBareDomain } from '~/lib/sites/parseDomain';
import { getDisplayPath, getDisplayUrl, parseWebUrl } from '~/lib/urls/displayUrl';

import { getCountryName } from './countryNames';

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
      return getCountryName(key, language) ?? t('unknownCountry');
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

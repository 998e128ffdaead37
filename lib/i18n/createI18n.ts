import { createInstance, type i18n } from 'i18next';

import { languageSchema, type Language } from '~/contracts/language';
import en from '~/locales/en';
import tr from '~/locales/tr';

import { createFormatter } from './formatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
    interpolationFormatTypeMap: { integer: number };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, tr },
    initAsync: false,
    // React renders text as text, and the report escapes what it puts into HTML.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.addCached(
    'integer',
    (formatLanguage) => createFormatter(languageSchema.parse(formatLanguage)).formatInteger
  );
  return instance;
}

import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';
import type { Language } from '~/contracts/language';

/** Shows the screens in the stored language, or in the device's until the user chooses one. */
export function useAppliedLanguage(storedLanguage: Language | null | undefined): void {
  const { i18n } = useTranslation();
  const { getDeviceLanguage } = useRuntime();
  const language = storedLanguage ?? getDeviceLanguage();
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}

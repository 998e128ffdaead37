import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useRuntime } from '~/contexts/RuntimeContext';
import { languageSchema, type Language } from '~/contracts/language';
import { useCurrentLanguage } from '~/lib/i18n/useFormatter';
import { setLanguage } from '~/lib/preferences/preferencesStore';

export function LanguageSwitch({ surface }: { surface: 'brand' | 'card' }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useCurrentLanguage();
  const { mutate } = useMutation({ mutationFn: (value: Language) => setLanguage(runtime, value) });
  return (
    <SegmentedControl
      accessibilityLabel={t('language')}
      options={languageSchema.options.map((value) => ({ value, label: t(`languages.${value}`) }))}
      value={language}
      onChange={mutate}
      surface={surface}
    />
  );
}

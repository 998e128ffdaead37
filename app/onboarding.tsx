import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '~/components/shell/LanguageSwitch';
import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import { completeOnboarding } from '~/lib/preferences/preferencesStore';

export default function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const runtime = useRuntime();
  // The root layout moves on to the Dashboard once this is stored.
  const { mutate: finish } = useMutation({ mutationFn: () => completeOnboarding(runtime) });

  return (
    <BrandScreen
      headline={t('headline')}
      message={t('message')}
      footer={
        <>
          <LanguageSwitch surface="brand" />
          <Button label={t('start')} onPress={finish} />
          <Text variant="caption" className="pt-1 text-center">
            {t('promise')}
          </Text>
        </>
      }
    />
  );
}

import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';
import { getErrorCode } from '~/contracts/errors';

interface ErrorScreenProps {
  error: Error;
  retry: () => unknown;
}

/** Replaces the app when it cannot start, or when a screen throws. */
export function ErrorScreen({ error, retry }: ErrorScreenProps) {
  const { t } = useTranslation(['errors', 'common']);
  const errorCode = getErrorCode(error);
  useEffect(() => hideSplashScreen(), []);

  return (
    <BrandScreen
      headline={t(`${errorCode}.title`)}
      message={t(`${errorCode}.message`)}
      footer={<Button label={t('common:retry')} onPress={retry} />}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';

export function ForgotPasswordButton({ email }: { email: string }) {
  const { t } = useTranslation('account');
  return (
    <Button
      label={t('reset.link')}
      variant="link"
      size="compact"
      onPress={() =>
        router.navigate({ pathname: '/settings/account/reset-password', params: { email } })
      }
    />
  );
}

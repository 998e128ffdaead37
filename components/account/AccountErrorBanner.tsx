import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { getAccountErrorCode } from '~/lib/account/accountErrors';

interface AccountErrorBannerProps {
  error: Error | null;
  /** Offered when the address already has an account. */
  onSignIn?: () => void;
}

export function AccountErrorBanner({ error, onSignIn }: AccountErrorBannerProps) {
  const { t } = useTranslation('account');
  if (!error) return null;
  const code = getAccountErrorCode(error);
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`)}
      action={
        code === 'emailInUse' && onSignIn
          ? { label: t('signIn.title'), onPress: onSignIn }
          : undefined
      }
    />
  );
}

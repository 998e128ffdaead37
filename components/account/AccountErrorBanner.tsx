import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { getAccountErrorCode } from '~/lib/account/accountErrors';

export function AccountErrorBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation('account');
  if (!error) return null;
  const code = getAccountErrorCode(error);
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`)}
    />
  );
}

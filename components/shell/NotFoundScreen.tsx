import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <BrandScreen
      headline={t('notFound.title')}
      message={t('notFound.message')}
      footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}
    />
  );
}

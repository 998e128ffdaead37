import { router } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { useSite } from '~/contexts/SiteContext';
import { useIsOnline } from '~/lib/network/useIsOnline';

export function NoGoogleCard() {
  const { t } = useTranslation(['inspection', 'connections']);
  const siteId = useSite().id;
  const isOnline = useIsOnline();
  return (
    <EmptyState icon={ScanSearch} title={t('noGoogle.title')} message={t('noGoogle.message')}>
      <Button
        label={t('connections:connect.google')}
        isDisabled={!isOnline}
        onPress={() =>
          router.navigate({ pathname: '/connect', params: { siteId, engine: 'google' } })
        }
      />
      <Button
        label={t('connections:card.setupGuide')}
        variant="link"
        size="compact"
        onPress={() => router.navigate(`/sites/${siteId}/setup-guide`)}
      />
    </EmptyState>
  );
}

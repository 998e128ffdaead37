import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { openPaywall } from '~/lib/billing/openPaywall';

/** Renders only while the site is read-only. */
export function ReadOnlyBanner({ siteId }: { siteId: string }) {
  const { t } = useTranslation('billing');
  if (!useIsSiteReadOnly(siteId)) return null;

  return (
    <Banner
      icon={Lock}
      tone="warning"
      title={t('readOnly.title')}
      message={t('readOnly.message')}
      action={{ label: t('readOnly.action'), onPress: () => openPaywall('readOnlySite') }}
    />
  );
}

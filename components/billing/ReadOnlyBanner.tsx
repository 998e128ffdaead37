import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useEntitlement, useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { openPaywall } from '~/lib/billing/openPaywall';
import { getSiteName } from '~/lib/sites/siteName';

/** Renders only while the site is read-only. */
export function ReadOnlyBanner({ siteId }: { siteId: string }) {
  const { t } = useTranslation('billing');
  const isReadOnly = useIsSiteReadOnly(siteId);
  const { firstSite } = useEntitlement();
  if (!isReadOnly || !firstSite) return null;

  return (
    <Banner
      icon={Lock}
      tone="warning"
      title={t('readOnly.title')}
      message={t('readOnly.message', { name: getSiteName(firstSite) })}
      action={{ label: t('readOnly.action'), onPress: () => openPaywall('readOnlySite') }}
    />
  );
}

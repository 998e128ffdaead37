import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { isSiteReadOnly } from '~/lib/billing/limits';
import { openPaywall } from '~/lib/billing/openPaywall';
import type { SiteSummary } from '~/lib/dashboard/siteSummary';
import { getSiteName } from '~/lib/sites/siteName';

/** Names the one site that still updates. Renders only while the others are read-only. */
export function ActiveSiteBanner({ summaries }: { summaries: readonly SiteSummary[] }) {
  const { t } = useTranslation(['dashboard', 'billing']);
  const tierState = useEntitlement();
  const activeSite = summaries.find(({ site }) => !isSiteReadOnly(tierState, site.id))?.site;
  const hasReadOnlySite = summaries.some(({ site }) => isSiteReadOnly(tierState, site.id));
  if (!activeSite || !hasReadOnlySite) return null;

  return (
    <Banner
      icon={Lock}
      tone="warning"
      title={t('activeSite.title')}
      message={t('activeSite.message', { name: getSiteName(activeSite) })}
      action={{ label: t('billing:readOnly.action'), onPress: () => openPaywall('readOnlySite') }}
    />
  );
}

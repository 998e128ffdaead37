import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { SeparatedRows } from '~/components/ui/Card';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useSyncStatus } from '~/contexts/SyncContext';
import { openPaywall } from '~/lib/billing/openPaywall';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { getSiteName } from '~/lib/sites/siteName';
import { listSites } from '~/lib/sites/siteStore';
import { getSiteId } from '~/lib/sync/changes';
import type { HoldReason } from '~/lib/sync/planUpload';
import type { HeldDocument } from '~/lib/sync/syncSession';

import { StatusRow } from './StatusRow';

/** One row for each reason that keeps something from syncing. */
export function HeldDocumentRows({ heldDocuments }: { heldDocuments: HeldDocument[] }) {
  const { t } = useTranslation(['sync', 'common']);
  const { isPro } = useEntitlement();
  const { retry } = useSyncStatus();
  const sites = useDatabaseQuery(['sites'], listSites) ?? [];

  function describeReason(reason: HoldReason) {
    if (reason === 'needsPro') {
      const key = isPro ? 'unconfirmedPro' : 'needsPro';
      const action = isPro
        ? { label: t('common:retry'), onPress: retry }
        : { label: t('held.needsPro.action'), onPress: () => openPaywall() };
      return { title: t(`held.${key}.title`), message: t(`held.${key}.message`), action };
    }
    const siteIds = heldDocuments
      .filter((held) => held.reason === reason)
      .map(({ documentId }) => getSiteId(documentId));
    const names = sites
      .filter(({ id }) => siteIds.includes(id))
      .map(getSiteName)
      .join(', ');
    return { title: t(`held.${reason}.title`), message: t(`held.${reason}.message`, { names }) };
  }

  const reasons = [...new Set(heldDocuments.map(({ reason }) => reason))].sort();
  return (
    <SeparatedRows>
      {reasons.map((reason) => (
        <StatusRow key={reason} icon={CloudAlert} tone="warning" {...describeReason(reason)} />
      ))}
    </SeparatedRows>
  );
}

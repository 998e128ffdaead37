import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { countPendingChanges } from '~/lib/sync/pendingChangeStore';

/** The warning for an action that stops sync, or an empty string when nothing is pending. */
export function useUnsyncedChangesText(): string {
  const { t } = useTranslation('account');
  const count = useDatabaseQuery(['pendingChangeCount'], countPendingChanges) ?? 0;
  return count > 0 ? t('unsyncedChanges', { count }) : '';
}

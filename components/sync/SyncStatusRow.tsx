import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useSyncStatus } from '~/contexts/SyncContext';
import type { ErrorCode } from '~/contracts/errors';
import { useFormatter } from '~/lib/i18n/useFormatter';

import { HeldDocumentRows } from './HeldDocumentRows';
import { StatusRow } from './StatusRow';

const FAILURE_KEYS: Partial<Record<ErrorCode, 'unreachable' | 'refused' | 'busy'>> = {
  serverUnreachable: 'unreachable',
  unauthenticated: 'refused',
  quotaExceeded: 'busy',
};

export function SyncStatusRow() {
  const { t } = useTranslation(['sync', 'common', 'account']);
  const { status, retry } = useSyncStatus();
  const { clock } = useRuntime();
  const { formatTimestamp } = useFormatter();
  const describePending = (count: number, fallback: string) =>
    count > 0 ? t('status.waiting', { count }) : fallback;

  switch (status.type) {
    case 'off':
      return null;
    case 'upToDate': {
      const time = formatTimestamp(status.syncedAtMs, clock.getTimeMs());
      return (
        <StatusRow
          icon={CloudCheck}
          tone="success"
          title={t('status.upToDate')}
          message={t('status.syncedAt', { time })}
        />
      );
    }
    case 'syncing':
      return (
        <StatusRow
          icon={CloudUpload}
          tone="accent"
          title={t('status.syncing')}
          message={describePending(status.pendingCount, t('status.connecting'))}
        />
      );
    case 'offline':
      return (
        <StatusRow
          icon={WifiOff}
          tone="neutral"
          title={t('status.offline')}
          message={describePending(status.pendingCount, t('status.resumesOnline'))}
        />
      );
    case 'heldBack':
      return <HeldDocumentRows heldDocuments={status.heldDocuments} />;
    case 'signedOut':
      return (
        <StatusRow
          icon={CloudAlert}
          tone="warning"
          title={t('status.signedOut')}
          message={t('status.signedOutMessage')}
          action={{
            label: t('account:signIn.title'),
            onPress: () => router.navigate('/settings/account/sign-in'),
          }}
        />
      );
    case 'failed':
      return (
        <StatusRow
          icon={CloudAlert}
          tone="danger"
          title={t('common:runBlockers.syncError.title')}
          message={t(`failures.${FAILURE_KEYS[status.errorCode] ?? 'unknown'}`)}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      );
  }
}

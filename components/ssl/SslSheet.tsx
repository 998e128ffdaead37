import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Chip } from '~/components/ui/Chip';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import { openPaywall } from '~/lib/billing/openPaywall';
import { useIsOnline } from '~/lib/network/useIsOnline';
import type { Site } from '~/lib/sites/site';
import { checkSites, getSslTaskKey } from '~/lib/ssl/checkSites';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { SslFacts } from './SslFacts';
import { SslSteps } from './SslSteps';
import { useSslAppearance } from './useSslAppearance';

interface SslSheetProps {
  site: Site;
  check: SslCheck | null;
  isOpen: boolean;
  onClose: () => void;
}

export function SslSheet({ site, check, isOpen, onClose }: SslSheetProps) {
  const { t } = useTranslation(['ssl', 'billing', 'errors']);
  const runtime = useRuntime();
  const task = useTaskState(getSslTaskKey(site));
  const isOnline = useIsOnline();
  const isReadOnly = useIsSiteReadOnly(site.id);
  const isChecking = task.status === 'running';
  const { icon, tone, badge, title, message } = useSslAppearance(check, isChecking);

  function getNotice(): string | null {
    if (isReadOnly) return t('notices.readOnly');
    if (!isOnline) return t('notices.offline');
    if (task.status !== 'failed') return null;
    return t('notices.failed', { cause: t(`errors:${task.errorCode}.title`) });
  }
  const notice = getNotice();

  function showPaywall() {
    onClose();
    openPaywall('readOnlySite');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      badge={check && <Chip label={badge} icon={icon} tone={tone} />}
      footer={
        <>
          {notice && (
            <Text variant="caption" color="warning" aria-live="polite" className="pb-1">
              {notice}
            </Text>
          )}
          {isReadOnly ? (
            <Button label={t('billing:readOnly.action')} onPress={showPaywall} />
          ) : (
            <Button
              label={t('checkNow')}
              icon={RefreshCw}
              isLoading={isChecking}
              isDisabled={!isOnline}
              onPress={() => void checkSites(runtime, [site], { force: true })}
            />
          )}
        </>
      }>
      <Text color="muted">{message}</Text>
      {check && (
        <>
          <SslFacts site={site} check={check} />
          <SslSteps check={check} platform={site.platform} />
          {!isReadOnly && (
            <Text variant="caption" color="muted">
              {t('schedule')}
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import type { AuditProgress } from '~/contracts/audit';
import { useAuditTask } from '~/lib/audit/useAudit';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';
import { getDisplayPath } from '~/lib/urls/displayUrl';

/** The Run button, which gives way to the server's progress while an audit runs. */
export function AuditRunControl() {
  const { t } = useTranslation('audit');
  const { state, start, cancel } = useAuditTask();
  const isBlocked = useRunBlocker() !== null;
  if (state.status === 'running')
    return <RunProgress progress={state.progress} onCancel={cancel} />;
  return <Button label={t('run')} icon={RotateCw} isDisabled={isBlocked} onPress={start} />;
}

interface RunProgressProps {
  progress: AuditProgress | null;
  onCancel: () => void;
}

function RunProgress({ progress, onCancel }: RunProgressProps) {
  const { t } = useTranslation(['audit', 'common']);
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  const isReadingPages = completedCount < totalCount;

  function getStageText(): string {
    if (!progress) return t('progress.homePage');
    if (!isReadingPages) return t('progress.finishing');
    return t('progress.pages', { completed: completedCount, total: totalCount });
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{getStageText()}</Text>
          {progress && isReadingPages && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {getDisplayPath(progress.url)}
            </Text>
          )}
        </View>
        <Button label={t('common:cancel')} variant="secondary" size="compact" onPress={onCancel} />
      </View>
      {/* The extra step is the site-wide checks, which may end after the last page. */}
      <ProgressBar
        ratio={completedCount / (totalCount + 1)}
        accessibilityLabel={t('progress.title')}
      />
      <Text variant="caption" color="muted">
        {t('progress.hint')}
      </Text>
    </View>
  );
}

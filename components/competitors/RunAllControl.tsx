import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { ComparisonRow } from '~/lib/competitors/comparison';
import { getRunAllTaskKey, runAllRows, type RunAllProgress } from '~/lib/competitors/runComparison';
import { useTaskState } from '~/lib/tasks/useTaskState';

interface RunAllControlProps {
  rows: ComparisonRow[];
  canRun: boolean;
}

export function RunAllControl({ rows, canRun }: RunAllControlProps) {
  const { t } = useTranslation(['competitors', 'common']);
  const runtime = useRuntime();
  const site = useSite();
  const taskKey = getRunAllTaskKey(site.id);
  const state = useTaskState<RunAllProgress>(taskKey);

  if (state.status !== 'running') {
    return (
      <Button
        label={t('run.all')}
        icon={RotateCw}
        isDisabled={!canRun}
        onPress={() => void runAllRows(runtime, site, rows)}
      />
    );
  }

  const { completedCount, totalCount } = state.progress ?? {
    completedCount: 0,
    totalCount: rows.length,
  };
  const progressText = t('run.progress', { completedCount, totalCount });
  // The footer grows upwards. Cancel lies above the button's area, so a double tap cannot hit both.
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" aria-live="polite" className="flex-1">
          {progressText}
        </Text>
        <Button
          label={t('common:cancel')}
          variant="secondary"
          size="compact"
          onPress={() => runtime.tasks.cancel(taskKey)}
        />
      </View>
      <ProgressBar ratio={completedCount / totalCount} accessibilityLabel={progressText} />
      <Text variant="caption" color="muted">
        {t('run.hint')}
      </Text>
    </Card>
  );
}

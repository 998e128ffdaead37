import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';

const TICK_INTERVAL_MS = 1000;
const TYPICAL_RUN_MS = 25_000;
const LONG_RUN_MS = 60_000;

interface RunProgressProps {
  startedAtMs: number | undefined;
  onCancel: () => void;
}

export function RunProgress({ startedAtMs, onCancel }: RunProgressProps) {
  const { t } = useTranslation('speed');
  const { clock } = useRuntime();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const elapsedMs = Math.max(0, nowMs - (startedAtMs ?? nowMs));
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1" aria-live="polite">
          {t('run.running')}
        </Text>
        <Text variant="caption" color="muted">
          {t('run.elapsed', { count: Math.floor(elapsedMs / 1000) })}
        </Text>
        <IconButton
          icon={X}
          variant="secondary"
          accessibilityLabel={t('run.cancel')}
          onPress={onCancel}
        />
      </View>
      {/* The duration is unknown, so the bar slows down and never fills. */}
      <ProgressBar
        ratio={0.95 * (1 - Math.exp(-elapsedMs / TYPICAL_RUN_MS))}
        accessibilityLabel={t('run.running')}
      />
      <Text variant="caption" color="muted">
        {t(elapsedMs < LONG_RUN_MS ? 'run.runningHint' : 'run.overdueHint')}
      </Text>
    </View>
  );
}

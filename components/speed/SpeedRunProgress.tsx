import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RunProgress } from '~/components/runs/RunProgress';
import { useRuntime } from '~/contexts/RuntimeContext';

const TICK_INTERVAL_MS = 1000;
const TYPICAL_RUN_MS = 25_000;
const LONG_RUN_MS = 60_000;

interface SpeedRunProgressProps {
  startedAtMs: number | undefined;
  onCancel: () => void;
}

export function SpeedRunProgress({ startedAtMs, onCancel }: SpeedRunProgressProps) {
  const { t } = useTranslation('speed');
  const { clock } = useRuntime();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const elapsedMs = Math.max(0, nowMs - (startedAtMs ?? nowMs));
  return (
    <RunProgress
      title={t('run.running')}
      detail={t('run.elapsed', { count: Math.floor(elapsedMs / 1000) })}
      // The duration is unknown, so the bar slows down and never fills.
      ratio={0.95 * (1 - Math.exp(-elapsedMs / TYPICAL_RUN_MS))}
      hint={t(elapsedMs < LONG_RUN_MS ? 'run.runningHint' : 'run.overdueHint')}
      onCancel={onCancel}
    />
  );
}

import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  accessibilityLabel: string;
}

export function ProgressBar({ ratio, accessibilityLabel }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border">
      <View className="h-full min-w-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}

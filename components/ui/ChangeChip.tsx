import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

const APPEARANCES = {
  better: { tone: 'success', icon: ArrowUp },
  worse: { tone: 'danger', icon: ArrowDown },
  unchanged: { tone: 'neutral', icon: undefined },
} as const;

interface ChangeChipProps {
  /** `better` points up, also for a position whose number fell. */
  trend: keyof typeof APPEARANCES;
  label: string;
}

export function ChangeChip({ trend, label }: ChangeChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      accessibilityLabel={t(`trend.${trend}`, { change: label })}
      {...APPEARANCES[trend]}
    />
  );
}

import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/components/ui/SegmentedControl';
import type { Strategy } from '~/contracts/speed';

interface StrategySwitchProps {
  value: Strategy;
  onChange: (strategy: Strategy) => void;
}

export function StrategySwitch({ value, onChange }: StrategySwitchProps) {
  const { t } = useTranslation('speed');
  return (
    <SegmentedControl<Strategy>
      accessibilityLabel={t('strategy.label')}
      options={[
        { value: 'mobile', label: t('strategy.mobile'), icon: Smartphone },
        { value: 'desktop', label: t('strategy.desktop'), icon: Monitor },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

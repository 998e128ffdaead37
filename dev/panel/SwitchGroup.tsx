import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { Text } from '~/components/ui/Text';

interface SwitchGroupProps<Value extends string> {
  title: string;
  labels: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One setting of the dev panel. */
export function SwitchGroup<Value extends string>(props: SwitchGroupProps<Value>) {
  const { title, labels, value, onChange } = props;
  const change = useMutation({ mutationFn: async (newValue: Value) => onChange(newValue) });
  const options = (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({
    value,
    label,
  }));

  return (
    <View className="gap-2">
      <Text variant="strong">{title}</Text>
      <SegmentedControl
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={change.mutate}
        surface="card"
      />
    </View>
  );
}

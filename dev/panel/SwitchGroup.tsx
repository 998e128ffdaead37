import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';

interface SwitchGroupProps<Value extends string> {
  title: string;
  labels: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One setting of the dev panel, as a row of buttons. */
export function SwitchGroup<Value extends string>(props: SwitchGroupProps<Value>) {
  const { title, labels, value, onChange } = props;
  const change = useMutation({ mutationFn: async (newValue: Value) => onChange(newValue) });

  return (
    <View role="group" aria-label={title} className="gap-2">
      <Text variant="strong">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {(Object.entries(labels) as [Value, string][]).map(([option, label]) => (
          <Button
            key={option}
            label={label}
            size="compact"
            variant={option === value ? 'primary' : 'secondary'}
            onPress={() => change.mutate(option)}
          />
        ))}
      </View>
    </View>
  );
}

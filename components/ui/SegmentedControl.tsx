import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const TRACK_CLASSES = {
  brand: 'bg-brand-control',
  card: 'bg-background',
  background: 'bg-surface',
};

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the control sits on. */
  surface?: keyof typeof TRACK_CLASSES;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  surface = 'brand',
}: SegmentedControlProps<Value>) {
  function selectOption(option: SegmentOption<Value>) {
    if (option.value === value) return;
    void selectionAsync();
    onChange(option.value);
  }

  // Two segments share the width equally; more take it in proportion to their labels, and wrap.
  const widthClassName = options.length > 2 ? 'flex-auto' : 'flex-1';
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row flex-wrap rounded-2xl px-0.5 ${TRACK_CLASSES[surface]}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'surface' : 'foreground';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => selectOption(option)}
            className={`min-h-11 min-w-11 px-0.5 py-1 active:opacity-70 ${widthClassName}`}>
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-tile px-1 ${isSelected ? 'bg-foreground' : 'bg-transparent'}`}>
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <Text
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.3}
                className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

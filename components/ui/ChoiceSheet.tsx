import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SeparatedRows } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  footer?: ReactNode;
}

/** Radio buttons in a sheet, which closes on a choice. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <SeparatedRows>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              role="radio"
              title={option.title}
              subtitle={option.subtitle}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </SeparatedRows>
      </View>
    </Sheet>
  );
}

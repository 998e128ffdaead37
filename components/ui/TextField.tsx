import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '~/lib/theme/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string | null;
  /** A control inside the field's right edge, such as a plain `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Sits on a card. */
export function TextField({ label, hint, error, trailing, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-foreground' : 'border-border';
  const borderClassName = error ? 'border-danger-mark' : validBorderClassName;

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View
        className={`flex-row items-center rounded-2xl border-2 bg-background ${borderClassName}`}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3.5 py-3 font-roboto-regular text-[17px] text-foreground outline-none ${inputProps.multiline ? 'max-h-48 min-h-28' : 'min-h-12'}`}
        />
        {trailing}
      </View>
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

import { ActivityIndicator, Pressable } from 'react-native';

import { useColors } from '~/lib/theme/useColors';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-foreground', color: 'surface' },
  secondary: { className: 'bg-border', color: 'foreground' },
  /** The secondary button of the brand field. */
  translucent: { className: 'bg-brand-control', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'foreground' },
  link: { className: 'bg-transparent', color: 'accent' },
  danger: { className: 'bg-danger-fill', color: 'danger' },
} as const;

const SIZE_CLASSES = {
  large: 'min-h-14 rounded-button px-5 py-2',
  compact: 'min-h-11 rounded-full px-4 py-1',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const colors = useColors();
  const { className, color } = VARIANTS[variant];
  const stateClassName = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${SIZE_CLASSES[size]} ${className} ${stateClassName}`}>
      {isLoading && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'button' : 'label'}
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

import { Pressable } from 'react-native';

import { Icon, type IconComponent } from './Icon';

const VARIANTS = {
  primary: { className: 'bg-foreground', color: 'surface' },
  /** On a card. */
  secondary: { className: 'bg-background', color: 'foreground' },
  /** On the brand field. */
  translucent: { className: 'bg-brand-control', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'muted' },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'translucent',
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  const stateClassName = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${className} ${stateClassName}`}>
      <Icon icon={icon} size={21} color={color} />
    </Pressable>
  );
}

import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// The line heights of the black weights leave room for the marks on İ, Ğ, Ö and Ü.
const VARIANT_CLASSES = {
  display: 'font-roboto-black text-[38px] leading-[43px] tracking-[-1.2px]',
  headline: 'font-roboto-black text-[26px] leading-[30px] tracking-[-0.7px]',
  subheadline: 'font-roboto-black text-[21px] leading-[25px] tracking-[-0.4px]',
  title: 'font-roboto-bold text-[17px] leading-[22px] tracking-[-0.2px]',
  lead: 'font-roboto-regular text-[17px] leading-[24px]',
  button: 'font-roboto-medium text-[17px] leading-[22px]',
  body: 'font-roboto-regular text-[15px] leading-[20px]',
  label: 'font-roboto-medium text-[15px] leading-[20px]',
  strong: 'font-roboto-bold text-[15px] leading-[20px]',
  caption: 'font-roboto-regular text-[13px] leading-[17px]',
  captionStrong: 'font-roboto-bold text-[13px] leading-[17px]',
  small: 'font-roboto-regular text-[11px] leading-[14px]',
  smallStrong: 'font-roboto-bold text-[11px] leading-[14px]',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  surface: 'text-surface',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'headline'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `muted` is for cards and the background only, never for the brand field. */
  color?: TextColor;
  /** Layout and alignment only. */
  className?: string;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'foreground', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className ?? ''}`}
      {...props}
    />
  );
}

import { Toaster } from 'sonner-native';

import { FONT_FAMILIES } from '~/lib/theme/tokens';
import { useColors } from '~/lib/theme/useColors';

const TOAST_DURATION_MS = 5000;

/** Drawn in the inverse of the theme, so that a toast stands out from the cards without a shadow. */
export function Toasts() {
  const colors = useColors();
  const textStyle = { color: colors.surface, fontWeight: 'normal' } as const;
  return (
    <Toaster
      invert
      duration={TOAST_DURATION_MS}
      toastOptions={{
        style: { backgroundColor: colors.foreground, borderRadius: 18 },
        titleStyle: { ...textStyle, fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
        descriptionStyle: { ...textStyle, fontFamily: FONT_FAMILIES.regular, fontSize: 13 },
        actionButtonStyle: {
          backgroundColor: colors.surface,
          borderWidth: 0,
          minHeight: 44,
          justifyContent: 'center',
        },
        actionButtonTextStyle: {
          ...textStyle,
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.bold,
        },
      }}
    />
  );
}

import Info from 'lucide-react-native/icons/info';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { Icon } from '~/components/ui/Icon';
import { FONT_FAMILIES } from '~/lib/theme/tokens';
import { useColors } from '~/lib/theme/useColors';

import { useKeyboardHeight } from './useKeyboardHeight';

const TOAST_DURATION_MS = 5000;

/** Keeps a toast above the tab bar, or a screen's bottom button. */
const BOTTOM_CLEARANCE_PT = 88;

/** Drawn in the inverse of the theme, so that a toast stands out from the cards without a shadow. */
export function Toasts() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const textStyle = { color: colors.surface, fontWeight: 'normal' } as const;
  return (
    <Toaster
      invert
      position="bottom-center"
      offset={keyboardHeight + insets.bottom + BOTTOM_CLEARANCE_PT}
      // The overlay is modal to VoiceOver, which could not leave a toast until it closed.
      fullWindowOverlay={false}
      duration={TOAST_DURATION_MS}
      icons={{ info: <Icon icon={Info} size={20} color="surface" /> }}
      toastOptions={{
        style: { backgroundColor: colors.foreground, borderRadius: 18 },
        toastContentStyle: { alignItems: 'center', gap: 12 },
        titleStyle: { ...textStyle, fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
        descriptionStyle: { ...textStyle, fontFamily: FONT_FAMILIES.regular, fontSize: 13 },
      }}
    />
  );
}

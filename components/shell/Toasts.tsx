import Info from 'lucide-react-native/icons/info';
import { Toaster } from 'sonner-native';

import { Icon } from '~/components/ui/Icon';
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
      // The overlay is modal to VoiceOver, which could not leave a toast until it closed.
      fullWindowOverlay={false}
      duration={TOAST_DURATION_MS}
      icons={{ info: <Icon icon={Info} size={20} color="surface" /> }}
      toastOptions={{
        style: { backgroundColor: colors.foreground, borderRadius: 18 },
        titleStyle: { ...textStyle, fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
        descriptionStyle: { ...textStyle, fontFamily: FONT_FAMILIES.regular, fontSize: 13 },
      }}
    />
  );
}

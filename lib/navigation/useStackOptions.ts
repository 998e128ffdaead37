import { useColors } from '~/lib/theme/useColors';

/** Screens draw their own header. None is a native modal, which would cover the sheets on iOS. */
export function useStackOptions() {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}

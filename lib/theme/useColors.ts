import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

/** The current theme's colours, for SVG and for props that take no class. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

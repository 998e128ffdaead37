import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { useColors } from '~/lib/theme/useColors';

/** Navigators paint this background behind their screens, where transitions uncover it. */
export function useNavigationTheme(): Theme {
  const { background } = useColors();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
}

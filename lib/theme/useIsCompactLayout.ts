import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone or with large text, where a row has to give up a column. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

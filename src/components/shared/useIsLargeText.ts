import { useWindowDimensions } from 'react-native';

/** In units of unscaled text. */
const MIN_ROW_WIDTH = 280;

/** True when the font scale leaves no room for two texts side by side, so that a row must become a column. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}

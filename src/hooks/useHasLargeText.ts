import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, that two columns of text need. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns whether text is so large for the window that side-by-side content must be stacked. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

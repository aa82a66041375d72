import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, that three equal columns of short text need. */
const MIN_THREE_COLUMN_WIDTH = 350;

/** Returns whether the window is too narrow for three equal columns, as on the smallest phones. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_THREE_COLUMN_WIDTH;
}

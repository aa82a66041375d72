import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

it.each([
  [320, 1, false],
  [390, 1.3, false],
  [320, 1.3, true],
  [430, 2, true],
])('for width %d and fontScale %d returns %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  expect(renderHook(useHasLargeText).result.current).toBe(expected);
});

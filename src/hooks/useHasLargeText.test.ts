import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

it.each([
  [320, 1, false],
  [390, 1.3, false],
  [320, 1.3, true],
  [430, 2, true],
])(
  'for a width of %d and a font scale of %d, reports large text as %s',
  (width, fontScale, expected) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    expect(renderHook(useHasLargeText).result.current).toBe(expected);
  },
);

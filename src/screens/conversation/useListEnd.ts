import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { TimelineMessage } from './timeline';

/** Within this fraction of its height from the end, the list follows new messages. */
export const END_THRESHOLD = 0.25;

/** Tracks whether the list shows its newest messages, and keeps them in view as it shrinks. */
export function useListEnd(listRef: RefObject<FlashListRef<TimelineMessage> | null>) {
  const prefersReducedMotion = useReducedMotion();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const heightRef = useRef(0);

  function scrollToLatest() {
    listRef.current?.scrollToEnd({ animated: !prefersReducedMotion });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(distanceFromEnd <= END_THRESHOLD * layoutMeasurement.height);
  }

  // The keyboard, a growing composer and the offline banner all take height from the list.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (hasShrunk && isAtEnd) listRef.current?.scrollToEnd({ animated: false });
  }

  return { isAtEnd, scrollToLatest, handleScroll, handleLayout };
}

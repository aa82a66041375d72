import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { isStored, type TimelineMessage } from './timeline';

/** A message that is more revisions than this before the loaded pages is not sought. */
const MAX_SEEK_DISTANCE = 500;
/** The fraction of the list's height above the message. */
const VIEW_POSITION = 0.2;
/** FlashList scrolls by itself for about 100 ms after it loads or its data changes. */
const SETTLE_DELAY_MS = 150;

interface MessageSeekOptions {
  listRef: RefObject<FlashListRef<TimelineMessage> | null>;
  isListReady: boolean;
  messages: TimelineMessage[];
  startSequenceNumber: number;
  /** Where the list scrolls to once, as soon as it is known. */
  initialSequenceNumber?: number;
  loadOlderMessages: () => unknown;
}

function findMessageIndex(messages: TimelineMessage[], sequenceNumber: number): number {
  return messages.findIndex(
    (message) => isStored(message) && message.sequenceNumber >= sequenceNumber,
  );
}

function isRowTopVisible(list: FlashListRef<TimelineMessage>, index: number): boolean {
  const rowOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
  const distance = Math.round(rowOffset - list.getAbsoluteLastScrollOffset());
  return distance >= 0 && index <= list.computeVisibleIndices().endIndex;
}

/** `seekMessage` scrolls to a sequence number, loading older pages up to it. */
export function useMessageSeek(options: MessageSeekOptions) {
  const { listRef, isListReady, messages, startSequenceNumber, initialSequenceNumber } = options;
  const { loadOlderMessages } = options;
  const [request, setRequest] = useState<{ sequenceNumber: number }>();
  if (!request && initialSequenceNumber) setRequest({ sequenceNumber: initialSequenceNumber });
  const finishedRequestRef = useRef<typeof request>(undefined);
  const scrollRef = useRef<Promise<void>>(undefined);

  useEffect(() => {
    if (!isListReady || !request || request === finishedRequestRef.current) return undefined;
    const distance = startSequenceNumber - request.sequenceNumber;
    if (distance > MAX_SEEK_DISTANCE) {
      finishedRequestRef.current = request;
      return undefined;
    }
    if (distance > 0) {
      loadOlderMessages();
      return undefined;
    }

    const timer = setTimeout(() => {
      finishedRequestRef.current = request;
      const index = findMessageIndex(messages, request.sequenceNumber);
      const list = listRef.current;
      if (!list || isRowTopVisible(list, index)) return;
      // An animation would be interrupted by the measuring of the rows that it passes.
      scrollRef.current = list.scrollToIndex({
        index,
        animated: false,
        viewPosition: VIEW_POSITION,
      });
    }, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isListReady, messages, listRef, loadOlderMessages, request, startSequenceNumber]);

  // FlashList does not keep its position for a page that arrives during `scrollToIndex`.
  async function handleStartReached() {
    await scrollRef.current;
    loadOlderMessages();
  }

  return { seekMessage: setRequest, handleStartReached };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { isStored, type TimelineMessage } from './timeline';

/** A message that is more revisions than this before the loaded pages is not sought. */
const MAX_SEEK_DISTANCE = 500;
/** The fraction of the list's height above the message, which leaves room for its divider. */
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

/** Returns a function that scrolls to a sequence number, loading older pages up to it. */
export function useMessageSeek(options: MessageSeekOptions) {
  const { listRef, isListReady, messages, startSequenceNumber, initialSequenceNumber } = options;
  const { loadOlderMessages } = options;
  const [request, setRequest] = useState<{ sequenceNumber: number }>();
  if (!request && initialSequenceNumber) setRequest({ sequenceNumber: initialSequenceNumber });
  const finishedRequestRef = useRef<typeof request>(undefined);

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
      const { startIndex = 0, endIndex = 0 } = listRef.current?.computeVisibleIndices() ?? {};
      if (index > startIndex && index <= endIndex) return;
      void listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION });
    }, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isListReady, messages, listRef, loadOlderMessages, request, startSequenceNumber]);

  return setRequest;
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { isStored, type TimelineItem } from './timeline';

/** A message that is more revisions than this before the loaded pages is not sought. */
const MAX_SEEK_DISTANCE = 500;
/** The fraction of the list's height above the message, which leaves room for its divider. */
const VIEW_POSITION = 0.2;

interface MessageSeekOptions {
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
  isListReady: boolean;
  items: TimelineItem[];
  startSequenceNumber: number;
  /** Where the list scrolls to once, as soon as it is known. */
  initialSequenceNumber?: number;
  loadOlderMessages: () => unknown;
}

/** Returns a function that scrolls to a sequence number, loading older pages up to it. */
export function useMessageSeek(options: MessageSeekOptions) {
  const { listRef, isListReady, items, startSequenceNumber, initialSequenceNumber } = options;
  const { loadOlderMessages } = options;
  const [request, setRequest] = useState<{ sequenceNumber: number }>();
  if (!request && initialSequenceNumber) setRequest({ sequenceNumber: initialSequenceNumber });
  const finishedRequestRef = useRef<typeof request>(undefined);

  useEffect(() => {
    if (!isListReady || !request || request === finishedRequestRef.current) return;
    const distance = startSequenceNumber - request.sequenceNumber;
    if (distance > 0 && distance <= MAX_SEEK_DISTANCE) {
      loadOlderMessages();
      return;
    }

    finishedRequestRef.current = request;
    const index = items.findIndex(
      (item) =>
        item.type === 'message' &&
        isStored(item.message) &&
        item.message.sequenceNumber >= request.sequenceNumber,
    );
    if (distance <= 0 && index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: false });
    }
  }, [isListReady, items, listRef, loadOlderMessages, request, startSequenceNumber]);

  return setRequest;
}

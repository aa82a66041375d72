import { useEffect, useState } from 'react';

import { ImageViewer } from '../../components/modals/ImageViewer';
import { refetchMessage } from '../../store/chat/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { getThumbnailSource } from '../../utils/thumbnails';
import { getMessageImage, hasExpiredImage } from './messageImages';
import type { TimelineMessage } from './timeline';

interface MessageImageViewerProps {
  message: TimelineMessage;
  onClose: () => void;
}

/** Shows a message's image in full, and its cached thumbnail while an expired URL is renewed. */
export function MessageImageViewer({ message, onClose }: MessageImageViewerProps) {
  const dispatch = useAppDispatch();
  const [expiredMessage] = useState(() => (hasExpiredImage(message) ? message : undefined));

  useEffect(() => {
    if (expiredMessage) void dispatch(refetchMessage(expiredMessage));
  }, [dispatch, expiredMessage]);

  const image = getMessageImage(message);
  if (!image) return null;
  const { uri, cacheKey } = getThumbnailSource(image);
  return (
    <ImageViewer
      image={message === expiredMessage ? { key: cacheKey, url: uri } : image}
      label="Photo"
      onClose={onClose}
    />
  );
}

import type { Message, SignedImage } from '../../services/generated/schema';
import { isStored, type TimelineMessage } from './timeline';

/** Returns the stored image, or the local file of an unsent message in the same shape. */
export function getMessageImage(message: TimelineMessage) {
  if (isStored(message)) return message.image;
  const uri = message.image?.uri;
  return uri ? { key: uri, url: uri, thumbnailUrl: uri } : undefined;
}

export function isExpired(image: SignedImage | undefined): boolean {
  return image !== undefined && Date.parse(image.expiresAt) <= Date.now();
}

export function hasExpiredImage(message: TimelineMessage): message is Message & { image: object } {
  return isStored(message) && isExpired(message.image);
}

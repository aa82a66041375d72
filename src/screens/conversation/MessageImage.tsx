import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { radii } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { refetchMessage } from '../../store/chat/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { getThumbnailSource } from '../../utils/thumbnails';
import { getMessageImage, hasExpiredImage } from './messageImages';
import { isStored, type TimelineMessage } from './timeline';

interface MessageImageProps {
  itemKey: string;
  message: TimelineMessage;
}

/** A thumbnail of fixed proportions, so that loading it moves no row. */
export function MessageImage({ itemKey, message }: MessageImageProps) {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const image = getMessageImage(message);

  function handleError() {
    if (hasExpiredImage(message)) void dispatch(refetchMessage(message));
  }

  return (
    <View style={[styles.frame, { backgroundColor: palette.muted }]}>
      <Icon name="image-outline" size={32} />
      <Image
        source={image && getThumbnailSource(image)}
        // The key outlives the upload, so the local file stays until the thumbnail has loaded.
        recyclingKey={itemKey}
        accessibilityLabel=""
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {!isStored(message) && message.status === 'sending' && (
        <View style={[styles.progress, { backgroundColor: palette.scrim }]}>
          <ActivityIndicator aria-label="Sending photo" color={palette.onFilled} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  progress: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

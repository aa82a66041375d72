import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { radii, sizes, spacing } from '../../constants/tokens';
import type { MessageContent } from '../../store/chat/outboxSlice';
import { QuoteBlock } from './QuoteBlock';

interface DraftAttachmentsProps {
  draft: MessageContent;
  onChange: (changes: Partial<MessageContent>) => void;
}

/** The quoted message and the photo of a draft, each with a button that removes it. */
export function DraftAttachments({ draft: { replyTo, image }, onChange }: DraftAttachmentsProps) {
  return (
    <>
      {replyTo && (
        <View style={styles.row}>
          <View style={styles.replyIcon}>
            <Icon name="arrow-undo" color="accent" />
          </View>
          <View style={styles.fill}>
            <QuoteBlock quote={replyTo} />
          </View>
          <IconButton
            icon="close"
            label="Cancel reply"
            onPress={() => onChange({ replyTo: undefined })}
          />
        </View>
      )}
      {image && (
        <View style={styles.row}>
          <Image source={{ uri: image.uri }} alt="" style={styles.thumbnail} />
          <AppText variant="small" color="secondaryText" style={styles.fill}>
            Photo attached
          </AppText>
          <IconButton
            icon="close"
            label="Remove photo"
            onPress={() => onChange({ image: undefined })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  replyIcon: { width: sizes.touchTarget, alignItems: 'center' },
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
});

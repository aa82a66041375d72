import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { useOpenLink } from '../../hooks/useOpenLink';
import { splitLinks } from '../../utils/textLinks';

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  /** A link takes the touch from its bubble, so it repeats the bubble's long press. */
  onLongPress: () => void;
  style: StyleProp<TextStyle>;
}

export function MessageText({ text, isOwn, onLongPress, style }: MessageTextProps) {
  const openLink = useOpenLink();

  return (
    <AppText color={isOwn ? 'onFilled' : 'text'} style={style}>
      {splitLinks(text).map(({ text: segmentText, startIndex, url }) =>
        url ? (
          <AppText
            key={startIndex}
            role="link"
            color={isOwn ? 'onFilled' : 'accent'}
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segmentText}
          </AppText>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

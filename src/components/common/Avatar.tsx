import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { radii } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { getInitials, getToneForName } from '../../utils/avatars';
import { getThumbnailSource } from '../../utils/thumbnails';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SignedPhoto } from './SignedPhoto';

interface AvatarProps {
  name: string;
  /** A `SignedImage`, or a local file with its URI in both fields. */
  photo?: { key: string; thumbnailUrl: string } | null;
  /** Replaces the initials, as for a group. */
  icon?: IconName;
  size?: number;
  /** Replaces the tone derived from `name`. */
  tone?: Tone;
  /** Replaces refetching the screen's queries, for a photo that came from elsewhere. */
  onPhotoError?: () => void;
}

/** A decorative picture. The initials lie under the photo, so they show until it has loaded. */
export function Avatar({
  name,
  photo,
  icon,
  size = 48,
  tone = getToneForName(name),
  onPhotoError,
}: AvatarProps) {
  const palette = usePalette();

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: palette.tints[tone] }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
      ) : (
        <AppText
          weight="semibold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) }}
        >
          {getInitials(name)}
        </AppText>
      )}
      {photo && <SignedPhoto source={getThumbnailSource(photo)} label="" onError={onPhotoError} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});

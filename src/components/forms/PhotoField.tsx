import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PhotoEditor } from '../../hooks/usePhotoEditor';
import { getToneForName } from '../../utils/avatars';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import type { IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { UploadProgress } from '../common/UploadProgress';

interface PhotoFieldProps {
  editor: PhotoEditor;
  /** The name whose initials stand in for a missing photo. */
  name: string;
  /** Replaces the initials, as for a group. */
  icon?: IconName;
}

/** The round photo of a profile or a group, with its upload's progress and error. */
export function PhotoField({ editor, name, icon }: PhotoFieldProps) {
  const isOnline = useIsOnline();
  // The tone of the initial `name` stays while a new one is typed.
  const [tone] = useState(getToneForName(name));
  const { photo, progress, errorMessage } = editor;
  const canEdit = isOnline && progress === null;

  return (
    <View style={styles.field}>
      <View style={styles.center}>
        <Touchable aria-hidden tabIndex={-1} disabled={!canEdit} onPress={editor.showOptions}>
          <Avatar name={name} icon={icon} photo={photo} tone={tone} size={96} />
        </Touchable>
        {progress === null && (
          <Button
            variant="plain"
            size="compact"
            icon="camera-outline"
            label={photo ? 'Change photo' : 'Add photo'}
            disabled={!canEdit}
            onPress={editor.showOptions}
          />
        )}
        {!isOnline && (
          <AppText variant="small" color="secondaryText" align="center">
            Photos can be added when you’re back online.
          </AppText>
        )}
      </View>
      {progress !== null && (
        <UploadProgress label="Photo upload" progress={progress} onCancel={editor.cancelUpload} />
      )}
      {errorMessage && (
        <Callout
          title="The photo wasn’t uploaded"
          message={errorMessage}
          action={{ label: 'Retry', onPress: editor.retryUpload, disabled: !isOnline }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  center: { alignItems: 'center', gap: spacing.xs },
});

import { useController, useFormContext } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { radii, sizes, spacing } from '../../constants/tokens';
import { MAX_CHROME_FONT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import type { ValuationCategory } from '../../services/generated/schema';
import { PhotoGrid, PhotoTile } from './PhotoGrid';
import { valuationLimits, type AssetValues } from './valuationForm';
import { CATEGORY_STYLES } from './valuationText';

const MAX_PHOTO_COUNT = valuationLimits.photoKeys.maxItems;

interface AssetFieldsProps {
  category?: ValuationCategory;
  photoPicker: PhotoPicker;
}

/** The photos and the description, inside an AssetForm. */
export function AssetFields({ category = 'other', photoPicker }: AssetFieldsProps) {
  const palette = usePalette();
  const { showPhotoSheet, isPicking } = photoPicker;
  const { control, getValues } = useFormContext<AssetValues>();
  const {
    field: { value: photos, onChange: setPhotos },
    formState: { isSubmitting },
  } = useController({ control, name: 'photos', rules: { deps: 'description' } });

  function addPhotos() {
    showPhotoSheet({
      title: 'Add photos',
      selectionLimit: MAX_PHOTO_COUNT - photos.length,
      // Some Android galleries ignore the selection limit.
      onPick: (picked) => setPhotos([...getValues('photos'), ...picked].slice(0, MAX_PHOTO_COUNT)),
    });
  }

  return (
    <>
      <FieldFrame
        label="Photos"
        hint="Show the whole asset, then labels and any wear."
        counter={`${photos.length} / ${MAX_PHOTO_COUNT}`}
      >
        <PhotoGrid>
          {photos.map((photo, index) => (
            <View key={'key' in photo ? photo.key : photo.uri} style={styles.tile}>
              <PhotoTile photo={photo} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                disabled={isSubmitting}
                onPress={() => setPhotos(photos.filter((other) => other !== photo))}
                style={styles.removeTarget}
              >
                <View style={[styles.removeBadge, { backgroundColor: palette.inverseSurface }]}>
                  <Icon name="close" size={16} color="onFilled" />
                </View>
              </Touchable>
            </View>
          ))}
          {photos.length < MAX_PHOTO_COUNT && (
            <Touchable
              aria-label="Add photo"
              aria-busy={isPicking}
              disabled={isSubmitting || isPicking}
              onPress={addPhotos}
              style={[
                styles.tile,
                styles.addTile,
                { backgroundColor: palette.tints.accent, borderColor: palette.accent },
              ]}
            >
              {isPicking ? (
                <ActivityIndicator aria-label="Preparing photos" color={palette.accent} />
              ) : (
                <Icon name="camera" size={24} color="accent" />
              )}
              <AppText
                variant="caption"
                weight="semibold"
                color="accent"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                Add photo
              </AppText>
            </Touchable>
          )}
        </PhotoGrid>
      </FieldFrame>
      <TextField
        control={control}
        name="description"
        label="Description"
        hint={photos.length > 0 ? 'Optional, but details narrow the range.' : undefined}
        placeholder={CATEGORY_STYLES[category].descriptionHint}
        multiline
        characterLimit={valuationLimits.description.maxLength}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.full },
});

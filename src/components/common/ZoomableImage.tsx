import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { usePalette } from '../../contexts/PaletteContext';

const MAX_ZOOM_SCALE = 4;

interface ZoomableImageProps extends Pick<ImageProps, 'cachePolicy' | 'onError'> {
  source: ImageSource;
  /** The description that screen readers announce. */
  label: string;
}

/** An image that fills its parent and zooms by pinch and double tap. */
export function ZoomableImage({ label, ...imageProps }: ZoomableImageProps) {
  const palette = usePalette();
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [isLoading, setIsLoading] = useState(true);

  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading"
          color={palette.neutral}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
        <Image
          {...imageProps}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          // Zooming needs the pixels that downscaling to the view's size would discard.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onLoadEnd={() => setIsLoading(false)}
          style={
            aspectRatio
              ? fitContainer(aspectRatio, containerSize)
              : { width: containerSize.width, height: containerSize.height }
          }
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});

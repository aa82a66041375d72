import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useLayoutEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../constants/tokens';
import { OverlayPortal } from '../../contexts/OverlayContext';
import { usePalette } from '../../contexts/PaletteContext';

interface OverlayProps extends PropsWithChildren {
  /** The name that screen readers announce. */
  label: string;
  role?: 'dialog' | 'alertdialog';
  /** Called for the scrim, Android's back button, VoiceOver's escape gesture and a deep link. */
  onClose: () => void;
}

/** A modal layer over the whole app, open for as long as it is mounted. */
export function Overlay({ label, role = 'dialog', onClose, children }: OverlayProps) {
  const palette = usePalette();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove;
    }
  }, []);

  // Runs before the portal's content mounts, so an input in the overlay can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayPortal onClose={onClose}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role={role}
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={styles.layer}
          >
            <Animated.View
              aria-hidden
              entering={FadeIn.duration(TRANSITION_DURATION_MS)}
              exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
              style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
            >
              <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.layer} />
            </Animated.View>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Icon } from '../../components/common/Icon';
import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useAppSelector } from '../../store/hooks';
import { selectWasSessionRejected } from '../../store/sessionSlice';
import { WelcomeIllustration } from './WelcomeIllustration';

/** On a shorter screen, the illustration would push the headline out of view. */
const MIN_ILLUSTRATED_HEIGHT = 660;

export function WelcomeScreen() {
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const wasSessionRejected = useAppSelector(selectWasSessionRejected);

  return (
    <LinearGradient
      colors={palette.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <View style={[styles.logo, { backgroundColor: palette.headerControl }]}>
            <Icon name="trending-up" size={24} color="onFilled" />
          </View>
          <AppText variant="heading" color="onFilled">
            Covestly
          </AppText>
        </View>
        {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <WelcomeIllustration />}
        <View style={styles.introduction}>
          <AppText role="heading" variant="amount" color="onFilled">
            Plan your money, together.
          </AppText>
          <AppText color="onHeaderSecondary">
            Plans, valuations and tax documents in one place, with the people you invest with.
          </AppText>
        </View>
      </ScrollView>
      <View
        style={[
          styles.actions,
          { backgroundColor: palette.surface, paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {wasSessionRejected && (
          <Callout tone="accent" message="Your session has ended. Sign in to continue." />
        )}
        <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
        <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xl, padding: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  introduction: { gap: spacing.sm },
  actions: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/tokens';
import { useBottomInset } from '../../hooks/useBottomInset';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

/** Keeps the error line under the focused field in view. */
const FOCUSED_FIELD_CLEARANCE = 48;

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The submit button, and the form's error above it. It stays above the keyboard. */
  footer: ReactNode;
}

/** A screen of fields that scrolls the focused one clear of the keyboard and the footer. */
export function FormScreen({ header, footer, children }: FormScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
});

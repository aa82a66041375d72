import type { PropsWithChildren } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';

/** The props that bind a field to a react-hook-form form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  counter?: string;
}

/** The label above a control, and the hint, error and counter under it. */
export function FieldFrame({ label, hint, errorMessage, counter, children }: FieldFrameProps) {
  const message = errorMessage ?? hint;

  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View style={styles.frame}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      {children}
      {Boolean(message || counter) && (
        <View style={styles.messageRow}>
          <AppText
            variant="caption"
            color={errorMessage ? 'danger' : 'secondaryText'}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter && (
            <AppText variant="caption" color="secondaryText" isTabular>
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  messageRow: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});

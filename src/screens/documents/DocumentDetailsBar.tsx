import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import type { VaultDocument } from '../../services/generated/schema';
import { formatFullDate } from '../../utils/dates';
import { DocumentMarks } from './DocumentMarks';

/** The issuer, upload date and notes above a preview. Pressing it opens them in full. */
export function DocumentDetailsBar({ document }: { document: VaultDocument }) {
  const navigation = useNavigation();
  const palette = usePalette();

  return (
    <Touchable
      accessibilityHint="Edits the details"
      onPress={() => navigation.navigate('DocumentEdit', { document })}
      style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          {document.issuer && (
            <AppText variant="small" weight="semibold" numberOfLines={1}>
              From {document.issuer.name}
            </AppText>
          )}
          <AppText variant="small" color="secondaryText">
            Uploaded {formatFullDate(document.uploadedAt)}
          </AppText>
        </View>
        <View style={styles.marks}>
          <DocumentMarks document={document} />
        </View>
      </View>
      {document.notes !== '' && (
        <AppText variant="small" numberOfLines={2}>
          {document.notes}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  marks: { alignItems: 'flex-end', gap: spacing.xs },
});

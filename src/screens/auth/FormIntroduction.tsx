import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { spacing } from '../../constants/tokens';

export function FormIntroduction({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
});

import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { BottomSheet } from '../modals/BottomSheet';

const DISCLOSURES = [
  {
    icon: 'sparkles',
    tone: 'highlight',
    title: 'What we send',
    detail:
      'The text, amounts and photos that you enter for a plan or valuation go to an AI model.',
  },
  {
    icon: 'lock-closed',
    tone: 'success',
    title: 'What stays private',
    detail: 'Your documents, chats, profile and email address are never sent.',
  },
  {
    icon: 'alert-circle',
    tone: 'warning',
    title: 'AI can be wrong',
    detail: 'Results are estimates, not financial advice. Check them before you act.',
  },
] as const;

export function AiConsentSheet({ onResult }: { onResult: (isGranted: boolean) => void }) {
  return (
    <BottomSheet
      title="Before you use AI"
      onClose={() => onResult(false)}
      footer={
        <>
          <Button label="Agree and continue" onPress={() => onResult(true)} />
          <Button label="Not now" variant="secondary" onPress={() => onResult(false)} />
        </>
      }
    >
      {DISCLOSURES.map(({ icon, tone, title, detail }) => (
        <View key={title} style={styles.row}>
          <IconCircle icon={icon} tone={tone} size={40} />
          <View style={styles.text}>
            <AppText weight="semibold">{title}</AppText>
            <AppText variant="small" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import { IconCircle } from '../../components/common/IconCircle';
import { ProgressBar } from '../../components/common/ProgressBar';
import type { Tone } from '../../constants/palettes';
import { spacing } from '../../constants/tokens';

const CARD_OFFSET = 36;

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

function CardHeading({ icon, tone, title, subtitle }: CardHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} tone={tone} />
      <View>
        <AppText weight="semibold" allowFontScaling={false}>
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText" allowFontScaling={false}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

/** A decorative picture of a plan and a K-1 checklist. */
export function WelcomeIllustration() {
  return (
    <View aria-hidden style={styles.cards}>
      <Card style={styles.planCard}>
        <CardHeading icon="flag" tone="success" title="Retire at 60" subtitle="4 of 7 steps done" />
        <ProgressBar label="Steps done" progress={4 / 7} tone="success" />
      </Card>
      <Card style={styles.checklistCard}>
        <CardHeading
          icon="document-text"
          tone="accent"
          title="Schedule K-1s"
          subtitle="7 of 12 received"
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  planCard: { marginRight: CARD_OFFSET },
  checklistCard: { marginLeft: CARD_OFFSET },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

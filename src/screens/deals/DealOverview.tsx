import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconCircle } from '../../components/common/IconCircle';
import { Pill } from '../../components/common/Pill';
import { spacing } from '../../constants/tokens';
import type { Deal } from '../../services/generated/schema';
import { DealFigures } from './DealFigures';
import { DEAL_CATEGORIES } from './dealText';

interface DealOverviewProps {
  deal: Deal;
  /** Shows the title as the screen's heading, and cuts no text. */
  isExpanded?: boolean;
}

/** A deal's title, sponsor and figures, as children of a Card. */
export function DealOverview({ deal, isExpanded = false }: DealOverviewProps) {
  const { label: categoryLabel, icon } = DEAL_CATEGORIES[deal.category];
  const lineLimit = isExpanded ? undefined : 2;

  return (
    <>
      <View style={styles.heading}>
        <IconCircle icon={icon} tone={deal.closedAt ? 'neutral' : 'highlight'} />
        <View style={styles.fill}>
          <AppText
            role={isExpanded ? 'heading' : undefined}
            variant={isExpanded ? 'heading' : 'body'}
            weight="semibold"
            numberOfLines={lineLimit}
          >
            {deal.title}
          </AppText>
          <AppText variant="small" color="secondaryText" numberOfLines={lineLimit}>
            {categoryLabel} · {deal.sponsor}
          </AppText>
          {deal.closedAt && (
            <View style={styles.status}>
              <Pill label="Closed" tone="neutral" />
            </View>
          )}
        </View>
      </View>
      <DealFigures deal={deal} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1, justifyContent: 'center' },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
});

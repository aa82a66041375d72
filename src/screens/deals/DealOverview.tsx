import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconCircle } from '../../components/common/IconCircle';
import { Pill } from '../../components/common/Pill';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import type { Deal } from '../../services/generated/schema';
import { DEAL_CATEGORIES, listDealFigures } from './dealText';

interface DealOverviewProps {
  deal: Deal;
  /** Shows the title as the screen's heading, and cuts no text. */
  isExpanded?: boolean;
}

/** A deal's title, sponsor and figures, as children of a Card. */
export function DealOverview({ deal, isExpanded = false }: DealOverviewProps) {
  const palette = usePalette();
  const { label: categoryLabel, icon } = DEAL_CATEGORIES[deal.category];
  const figures = listDealFigures(deal);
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
      {figures.length > 0 && (
        <View style={[styles.figures, { backgroundColor: palette.muted }]}>
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText weight="semibold" isTabular numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  figure: { maxWidth: '100%' },
});

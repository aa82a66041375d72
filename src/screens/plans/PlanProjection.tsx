import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeChart } from '../../components/charts/RangeChart';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { NoticeLine } from '../../components/common/NoticeLine';
import { Pill } from '../../components/common/Pill';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { formatFractionAsPercent } from '../../utils/formatting';
import { formatCompactMoney } from '../../utils/money';
import { getChanceTone } from './planText';
import { useWhatIfProjection, type ProjectedPlan } from './useWhatIfProjection';
import { WhatIfControls } from './WhatIfControls';

export function PlanProjection({ plan }: { plan: ProjectedPlan }) {
  const palette = usePalette();
  const whatIf = useWhatIfProjection(plan);
  const [selectedIndex, setSelectedIndex] = useState(plan.horizonYears);
  const { yearlyPercentiles, successProbability, stockPercent, bondPercent } = whatIf.projection;

  const formatValue = (value: string | number = 0) => formatCompactMoney(value, plan.currency);
  const startYear = new Date(plan.createdAt).getFullYear();
  const points = yearlyPercentiles.map(({ year, p10, p50, p90 }) => ({
    label: String(startYear + year),
    low: Number(p10),
    median: Number(p50),
    high: Number(p90),
  }));
  const target =
    plan.targetAmount === undefined
      ? undefined
      : { value: Number(plan.targetAmount), label: `Goal ${formatValue(plan.targetAmount)}` };
  const selectedYear = startYear + selectedIndex;
  const lowText = formatValue(points[selectedIndex]?.low);
  const medianText = formatValue(points[selectedIndex]?.median);
  const highText = formatValue(points[selectedIndex]?.high);

  return (
    <Card>
      <View>
        <View style={styles.headline}>
          <AppText variant="small" color="secondaryText">
            Typical result in {selectedYear}
          </AppText>
          {successProbability !== undefined && (
            <Pill
              label={`${formatFractionAsPercent(successProbability)} chance of goal`}
              tone={getChanceTone(successProbability)}
            />
          )}
        </View>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {medianText}
        </AppText>
      </View>
      <RangeChart
        points={points}
        target={target}
        formatValue={formatValue}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
        label="Projected savings by year"
        valueText={`${selectedYear}: typically ${medianText}, from ${lowText} in weak markets to ${highText} in strong markets`}
      />
      <View style={[styles.range, { backgroundColor: palette.muted }]}>
        <View style={styles.rangeEnd}>
          <AppText variant="caption" color="secondaryText">
            Weak markets
          </AppText>
          <AppText weight="bold" numberOfLines={1} adjustsFontSizeToFit>
            {lowText}
          </AppText>
        </View>
        <View style={styles.rangeEnd}>
          <AppText variant="caption" color="secondaryText" align="right">
            Strong markets
          </AppText>
          <AppText weight="bold" align="right" numberOfLines={1} adjustsFontSizeToFit>
            {highText}
          </AppText>
        </View>
      </View>
      <WhatIfControls plan={plan} whatIf={whatIf} />
      <NoticeLine
        text={`If invested in ${stockPercent}% stocks, ${bondPercent}% bonds. In today’s money, before fees and taxes. Not financial advice.`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  range: {
    gap: spacing.sm,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  rangeEnd: { flex: 1 },
});

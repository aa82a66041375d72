import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { spacing } from '../../constants/tokens';
import type { K1Checklist } from '../../services/generated/schema';

export interface ChecklistSummaryCardProps extends PropsWithChildren {
  taxYear: number;
  query: { currentData?: K1Checklist; isError: boolean };
}

/** How many of a year's K-1s have arrived. `children` are its buttons. */
export function ChecklistSummaryCard({ taxYear, query, children }: ChecklistSummaryCardProps) {
  const checklist = query.currentData;

  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="small" color="secondaryText">
            {taxYear} K-1s
          </AppText>
          {checklist && <MissingCountPill checklist={checklist} />}
        </View>
        {checklist ? (
          <ReceivedCount checklist={checklist} />
        ) : (
          <CountFallback isError={query.isError} />
        )}
      </View>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

function MissingCountPill({ checklist: { items, missingCount } }: { checklist: K1Checklist }) {
  if (missingCount > 0) return <Pill label={`${missingCount} missing`} tone="warning" />;
  return items.length > 0 && <Pill label="Complete" tone="success" />;
}

function ReceivedCount({ checklist: { items, receivedCount } }: { checklist: K1Checklist }) {
  if (items.length === 0) return <AppText variant="heading">Track which K-1s have arrived</AppText>;

  return (
    <View style={styles.count}>
      <AppText variant="title">
        {receivedCount} of {items.length} received
      </AppText>
      <ProgressBar label="K-1s received" progress={receivedCount / items.length} tone="success" />
    </View>
  );
}

function CountFallback({ isError }: { isError: boolean }) {
  if (isError) return <AppText variant="heading">Checklist unavailable</AppText>;

  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock height={8} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: spacing.xl,
  },
  count: { gap: spacing.md },
});

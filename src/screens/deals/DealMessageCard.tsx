import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { Touchable } from '../../components/common/Touchable';
import { radii, spacing } from '../../constants/tokens';
import { DealOverview } from './DealOverview';
import { describeStatus } from './dealText';
import { useGroupDeal } from './useGroupDeal';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message actions' }];

interface DealMessageCardProps {
  groupId: string;
  dealId: string;
  senderName: string;
  onLongPress: () => void;
}

/** A deal as a message in its group's chat. */
export function DealMessageCard({
  groupId,
  dealId,
  senderName,
  onLongPress,
}: DealMessageCardProps) {
  const navigation = useNavigation();
  const { deal, isUnavailable, hasFailed } = useGroupDeal(groupId, dealId);

  function renderContent() {
    if (deal) {
      return (
        <>
          <DealOverview deal={deal} />
          <View style={styles.footer}>
            <AppText variant="small" color="secondaryText">
              {describeStatus(deal)}
            </AppText>
            <AppText variant="small" weight="semibold" color="accent">
              View deal
            </AppText>
          </View>
        </>
      );
    }
    if (hasFailed) {
      return (
        <AppText variant="small" color="secondaryText">
          {isUnavailable
            ? 'This deal is no longer available.'
            : 'We couldn’t load this deal. Tap to try again.'}
        </AppText>
      );
    }
    return (
      <Skeleton>
        <SkeletonBlock width="75%" height={44} borderRadius={radii.control} />
        <SkeletonBlock height={58} borderRadius={radii.control} />
        <SkeletonBlock width="50%" />
      </Skeleton>
    );
  }

  return (
    <Touchable
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onPress={() => navigation.navigate('DealDetail', { dealId })}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <Card style={styles.card}>
        <AppText variant="caption" weight="medium" color="highlight" numberOfLines={1}>
          {senderName} shared a deal
        </AppText>
        {renderContent()}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, maxWidth: 340 },
  card: { paddingVertical: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

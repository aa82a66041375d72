import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { Touchable } from '../../components/common/Touchable';
import { spacing } from '../../constants/tokens';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useCurrentUser } from '../../hooks/useSession';
import type { Deal } from '../../services/generated/schema';
import { formatRecentTimestamp } from '../../utils/dates';
import { DealOverview } from './DealOverview';
import { describeStatus } from './dealText';

export function DealCard({ deal }: { deal: Deal }) {
  const { poster, group } = deal;
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const hasLargeText = useHasLargeText();
  const posterName = poster.id === currentUser.id ? 'You' : poster.displayName;

  return (
    <Touchable onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}>
      <Card>
        <View style={styles.row}>
          <Avatar name={poster.displayName} photo={poster.photo} size={28} />
          <View style={[styles.fill, !hasLargeText && styles.row]}>
            <AppText
              variant="small"
              weight="medium"
              numberOfLines={2}
              style={!hasLargeText && styles.fill}
            >
              {group?.name ? `${posterName} in ${group.name}` : posterName}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatRecentTimestamp(deal.createdAt)}
            </AppText>
          </View>
        </View>
        <DealOverview deal={deal} />
        <AppText variant="small" numberOfLines={2}>
          {deal.summary}
        </AppText>
        <View style={styles.row}>
          <AppText variant="small" color="secondaryText" style={styles.fill}>
            {describeStatus(deal)}
          </AppText>
          {deal.isInterested && <Pill label="Interested" tone="success" />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { UserRow } from '../../components/lists/UserRow';
import { spacing } from '../../constants/tokens';
import type { Deal } from '../../services/generated/schema';
import { useGetMemberProfileQuery } from '../../services/peopleApi';
import { ConnectionControls } from '../people/ConnectionControls';
import { RELATION_LABELS } from './dealText';

/** The poster and their stake, with Message, or Connect until they are a connection. */
export function DealPosterCard({ deal: { poster, relation } }: { deal: Deal }) {
  const { currentData: profile } = useGetMemberProfileQuery(poster.id);
  const hasControls = profile !== undefined && profile.member.connectionState !== 'self';

  return (
    <Card style={[styles.card, hasControls && styles.withControls]}>
      <UserRow user={poster} detail={RELATION_LABELS[relation]} isStacked />
      {hasControls && <ConnectionControls profile={profile} variant="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xs },
  withControls: { paddingBottom: spacing.md },
});

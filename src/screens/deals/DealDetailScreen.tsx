import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { SectionHeading } from '../../components/common/SectionHeading';
import { MenuButton } from '../../components/layout/MenuButton';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useActionSheet } from '../../contexts/DialogContext';
import { useCurrentUser } from '../../hooks/useSession';
import type { Deal } from '../../services/generated/schema';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatShortDate } from '../../utils/dates';
import { formatDecimal } from '../../utils/formatting';
import { DealDetailFooter } from './DealDetailFooter';
import { DealLinkRows } from './DealLinkRows';
import { DealOverview } from './DealOverview';
import { DealPosterCard } from './DealPosterCard';
import { describeAudience } from './dealText';
import { useDeal } from './useDeal';
import { useDealActions } from './useDealActions';

function describeActivity({ createdAt, editedAt, interestCount }: Deal): string {
  return [
    `Posted ${formatShortDate(createdAt)}`,
    editedAt && `edited ${formatShortDate(editedAt)}`,
    interestCount > 0 && `${formatDecimal(interestCount)}\u00A0interested`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function DealHeader({ deal }: { deal: Deal }) {
  const currentUser = useCurrentUser();
  const showActionSheet = useActionSheet();
  const actions = useDealActions(deal);

  return (
    <StackHeader
      title="Deal"
      subtitle={`Shared with ${describeAudience(deal, currentUser.id)}`}
      actions={<MenuButton onPress={() => showActionSheet({ title: deal.title, actions })} />}
    />
  );
}

export function DealDetailScreen({ route }: AppScreenProps<'DealDetail'>) {
  const { deal, query } = useDeal(route.params.dealId);

  if (!deal) return <RecordFallback title="Deal" noun="deal" query={query} />;

  return (
    <ScrollScreen
      header={<DealHeader deal={deal} />}
      summary={
        <Card>
          <DealOverview deal={deal} isExpanded />
          <AppText variant="small" color="secondaryText">
            {describeActivity(deal)}
          </AppText>
        </Card>
      }
      footer={<DealDetailFooter deal={deal} />}
      lastUpdatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    >
      <Callout
        tone="warning"
        icon="shield-outline"
        title="Covestly has not verified this deal"
        message="A target return is not a promise. Check the sponsor yourself before you send money."
      />
      <SectionHeading title="Summary" />
      <Card>
        <AppText selectable>{deal.summary}</AppText>
      </Card>
      <DealLinkRows deal={deal} />
      <SectionHeading title="Posted by" />
      <DealPosterCard deal={deal} />
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useSetDealInterestMutation } from '../../services/dealsApi';
import type { Deal } from '../../services/generated/schema';
import { buildPlanScenario, DEAL_ERROR_MESSAGES } from './dealText';

export function DealDetailFooter({ deal }: { deal: Deal }) {
  const { id: dealId, poster, isInterested } = deal;
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  const reportMutation = useMutationFeedback(DEAL_ERROR_MESSAGES);
  const [setDealInterest] = useSetDealInterestMutation();
  const canChangeInterest = poster.id !== currentUser.id && (isInterested || !deal.closedAt);

  function toggleInterest() {
    return reportMutation(
      setDealInterest({ dealId, isInterested: !isInterested }),
      isInterested ? 'Interest withdrawn.' : `${poster.displayName} can see you’re interested.`,
    );
  }

  function startPlan() {
    navigation.navigate('PlanCreate', { title: deal.title, scenario: buildPlanScenario(deal) });
  }

  return (
    <ButtonRow>
      <Button label="Make a plan" variant="secondary" onPress={startPlan} />
      {deal.canEdit && (
        <Button label="Edit deal" onPress={() => navigation.navigate('DealEdit', { dealId })} />
      )}
      {canChangeInterest && (
        <Button
          label={isInterested ? 'Interested' : 'I’m interested'}
          aria-label={isInterested ? 'Interested. Withdraw interest' : undefined}
          icon={isInterested ? 'checkmark' : undefined}
          variant={isInterested ? 'secondary' : 'primary'}
          disabled={!isOnline}
          onPress={toggleInterest}
        />
      )}
    </ButtonRow>
  );
}

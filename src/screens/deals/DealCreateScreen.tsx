import { useRequestId } from '../../hooks/useRequestId';
import { useCreateDealMutation } from '../../services/dealsApi';
import type { Deal } from '../../services/generated/schema';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { DealForm } from './DealForm';

export function DealCreateScreen({ navigation, route }: AppScreenProps<'DealCreate'>) {
  const groupId = route.params?.groupId;
  const [createDeal] = useCreateDealMutation();
  const addRequestId = useRequestId();

  function showDeal({ id: dealId }: Deal) {
    // A form that was opened from a group's chat returns to it, where the card appears.
    if (groupId) navigation.goBack();
    else navigation.replace('DealDetail', { dealId });
  }

  return (
    <DealForm
      initialGroupId={groupId}
      onSave={(request) => createDeal(addRequestId(request)).unwrap()}
      onSaved={showDeal}
    />
  );
}

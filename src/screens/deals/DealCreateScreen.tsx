import { useUpsert } from '../../hooks/useUpsert';
import {
  useCreateDealMutation,
  useDeleteDealMutation,
  useUpdateDealMutation,
} from '../../services/dealsApi';
import type { Deal, DealRequest } from '../../services/generated/schema';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { DealForm } from './DealForm';

export function DealCreateScreen({ navigation, route }: AppScreenProps<'DealCreate'>) {
  const groupId = route.params?.groupId;
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const [deleteDeal] = useDeleteDealMutation();
  const upsertRecord = useUpsert();

  function saveDeal(request: DealRequest) {
    const create = (id: string) => createDeal({ ...request, id }).unwrap();

    async function update(dealId: string, storedDeal: Deal) {
      if (storedDeal.group?.id === request.groupId) return updateDeal({ dealId, request }).unwrap();
      // An update cannot change the audience.
      await deleteDeal(dealId).unwrap();
      return create(dealId);
    }

    return upsertRecord({ create, update });
  }

  function showDeal({ id: dealId }: Deal) {
    // A form that was opened from a group's chat returns to it, where the card appears.
    if (groupId) navigation.goBack();
    else navigation.replace('DealDetail', { dealId });
  }

  return <DealForm initialGroupId={groupId} onSave={saveDeal} onSaved={showDeal} />;
}

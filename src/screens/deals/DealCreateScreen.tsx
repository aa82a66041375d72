import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCreateDealMutation } from '../../services/dealsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { DealForm } from './DealForm';

export function DealCreateScreen({ navigation, route }: AppScreenProps<'DealCreate'>) {
  const groupId = route.params?.groupId;
  const [createDeal] = useCreateDealMutation();
  // One id for every attempt, so that a retry after a timeout creates no second deal.
  const [dealId] = useState(randomUUID);

  function showDeal() {
    // A form that was opened from a group's chat returns to it, where the card appears.
    if (groupId) navigation.goBack();
    else navigation.replace('DealDetail', { dealId });
  }

  return (
    <DealForm
      initialGroupId={groupId}
      onSave={(request) => createDeal({ ...request, id: dealId }).unwrap()}
      onSaved={showDeal}
    />
  );
}

import { RecordFallback } from '../../components/layout/RecordFallback';
import { useUpdateDealMutation } from '../../services/dealsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { DealForm } from './DealForm';
import { useDeal } from './useDeal';

export function DealEditScreen({ navigation, route }: AppScreenProps<'DealEdit'>) {
  const { dealId } = route.params;
  const { deal, query } = useDeal(dealId);
  const [updateDeal] = useUpdateDealMutation();

  if (!deal) return <RecordFallback title="Edit deal" noun="deal" query={query} />;

  return (
    <DealForm
      deal={deal}
      onSave={(request) => updateDeal({ dealId, request }).unwrap()}
      onSaved={() => navigation.goBack()}
    />
  );
}

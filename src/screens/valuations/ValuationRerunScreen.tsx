import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '../../components/common/AppText';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { StackHeader } from '../../components/layout/StackHeader';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { Valuation } from '../../services/generated/schema';
import { useRerunValuationMutation } from '../../services/valuationsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { AssetFields } from './AssetFields';
import { AssetForm } from './AssetForm';
import { useValuation } from './useValuation';
import { assetSchema, type AssetValues } from './valuationForm';
import { getValuationTitle } from './valuationText';

const SCREEN_TITLE = 'Re-run valuation';

function RerunForm({ valuation, onSent }: { valuation: Valuation; onSent: () => void }) {
  const [rerunValuation] = useRerunValuationMutation();
  const [initialEstimateCount] = useState(valuation.history.length);
  const photoPicker = usePhotoPicker();
  const form = useForm<AssetValues>({
    resolver: yupResolver(assetSchema),
    defaultValues: { photos: valuation.photos, description: valuation.description ?? '' },
  });

  async function sendRequest({ description }: AssetValues, photoKeys: string[]) {
    // After a lost response, the estimate for this input can arrive while the form is still open.
    const isAlreadyEstimated =
      valuation.history.length > initialEstimateCount &&
      description === (valuation.description ?? '') &&
      photoKeys.join() === valuation.photos.map(({ key }) => key).join();
    if (isAlreadyEstimated) return valuation;
    return rerunValuation({ id: valuation.id, description, photoKeys }).unwrap();
  }

  return (
    <AssetForm
      form={form}
      header={<StackHeader title={SCREEN_TITLE} subtitle={getValuationTitle(valuation)} />}
      submitLabel="Get new estimate"
      isPickingPhotos={photoPicker.isPicking}
      sendRequest={sendRequest}
      onSent={onSent}
    >
      <AppText color="secondaryText">
        {valuation.history.length > 0
          ? 'Update the photos or the description, or send them as they are. Earlier estimates stay in the history.'
          : 'A clear photo of the whole asset, or its make and model, helps the most.'}
      </AppText>
      <AssetFields category={valuation.category} photoPicker={photoPicker} />
    </AssetForm>
  );
}

export function ValuationRerunScreen({ navigation, route }: AppScreenProps<'ValuationRerun'>) {
  const { query, valuation } = useValuation(route.params.valuationId);

  return valuation ? (
    <RerunForm valuation={valuation} onSent={() => navigation.goBack()} />
  ) : (
    <RecordFallback title={SCREEN_TITLE} noun="valuation" query={query} />
  );
}

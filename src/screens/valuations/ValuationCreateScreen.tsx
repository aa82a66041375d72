import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { CurrencyField } from '../../components/forms/CurrencyField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCreateOnce } from '../../hooks/useCreateOnce';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { CreateValuationRequest } from '../../services/generated/schema';
import { checkRecordExists } from '../../services/recordExistence';
import { useCreateValuationMutation } from '../../services/valuationsApi';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { getDeviceCurrency } from '../../utils/currencies';
import { AssetFields } from './AssetFields';
import { AssetForm } from './AssetForm';
import { newValuationSchema, valuationLimits, type NewValuationValues } from './valuationForm';
import { CATEGORY_STYLES } from './valuationText';

const CATEGORY_OPTIONS = valuationLimits.category.enum.map((value) => ({
  value,
  label: CATEGORY_STYLES[value].label,
  icon: CATEGORY_STYLES[value].icon,
}));

const DUPLICATE_CONFIRMATION = {
  title: 'Get a second estimate?',
  message:
    'Your first try went through and is in Valuations, without your latest changes. A second estimate counts toward your daily limit.',
  confirmLabel: 'Get second estimate',
};

export function ValuationCreateScreen({ navigation }: AppScreenProps<'ValuationCreate'>) {
  const dispatch = useAppDispatch();
  const [createValuation] = useCreateValuationMutation();
  const createValuationOnce = useCreateOnce({
    create: (request: CreateValuationRequest) => createValuation(request).unwrap(),
    isEarlierVersionStored: ({ id }) => dispatch(checkRecordExists(`/valuations/${id}`)).unwrap(),
    duplicateConfirmation: DUPLICATE_CONFIRMATION,
  });
  const photoPicker = usePhotoPicker();
  const form = useForm<NewValuationValues>({
    resolver: yupResolver(newValuationSchema),
    defaultValues: {
      photos: [],
      description: '',
      title: '',
      category: undefined,
      currency: getDeviceCurrency(),
    },
  });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });

  function sendRequest(values: NewValuationValues, photoKeys: string[]) {
    return createValuationOnce({
      title: values.title || undefined,
      category: values.category,
      currency: values.currency,
      description: values.description,
      photoKeys,
    });
  }

  return (
    <AssetForm
      form={form}
      header={<StackHeader title="New valuation" />}
      submitLabel="Get estimate"
      isPickingPhotos={photoPicker.isPicking}
      sendRequest={sendRequest}
      onSent={({ id }) => navigation.replace('ValuationDetail', { valuationId: id })}
    >
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <AssetFields category={category} photoPicker={photoPicker} />
      <CurrencyField control={control} name="currency" />
      <TextField
        control={control}
        name="title"
        label="Name (optional)"
        hint="Leave it empty and we’ll name it for you."
        placeholder="e.g. 1968 roadster"
        returnKeyType="done"
      />
    </AssetForm>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { NoticeLine } from '../../components/common/NoticeLine';
import { SectionHeading } from '../../components/common/SectionHeading';
import { AmountField } from '../../components/forms/AmountField';
import { CurrencyField } from '../../components/forms/CurrencyField';
import { DateField } from '../../components/forms/DateField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SelectField } from '../../components/forms/SelectField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFileUpload } from '../../hooks/useFileUpload';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { Deal, DealRequest } from '../../services/generated/schema';
import { AttachmentField } from './AttachmentField';
import { AudienceField } from './AudienceField';
import {
  buildDealRequest,
  dealFormSchema,
  dealLimits,
  getDefaultValues,
  type DealFormValues,
} from './dealFormValues';
import { CATEGORY_OPTIONS, DEAL_ERROR_MESSAGES } from './dealText';

const RELATION_OPTIONS = [
  { value: 'sponsor', label: 'Sponsor', description: 'You offer it, or are paid to promote it.' },
  { value: 'investor', label: 'Investor', description: 'You have money in it, or plan to.' },
  { value: 'no_stake', label: 'No stake', description: 'You gain nothing if others invest.' },
];

interface DealFormProps {
  /** The deal to edit. Without it, the form also asks for the audience. */
  deal?: Deal;
  initialGroupId?: string;
  onSave: (request: DealRequest) => Promise<Deal>;
  onSaved: (deal: Deal) => void;
}

export function DealForm({ deal, initialGroupId, onSave, onSaved }: DealFormProps) {
  const showSnackbar = useSnackbar();
  const upload = useFileUpload('deal_attachment');
  const form = useForm<DealFormValues>({
    resolver: yupResolver(dealFormSchema),
    defaultValues: getDefaultValues(deal, initialGroupId),
  });
  const { control, formState } = form;
  const currency = useWatch({ control, name: 'currency' });
  const isUploading = upload.progress !== null;
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty || isUploading);

  async function saveDeal(values: DealFormValues) {
    const savedDeal = await onSave(buildDealRequest(values));
    showSnackbar({ kind: 'success', message: deal ? 'Deal saved.' : 'Deal shared.' });
    leaveScreen(() => onSaved(savedDeal));
  }
  const submission = useFormSubmission(form, saveDeal, DEAL_ERROR_MESSAGES);

  return (
    <FormScreen
      header={<StackHeader title={deal ? 'Edit deal' : 'Share a deal'} />}
      footer={
        <SubmitButton
          label={deal ? 'Save deal' : 'Share deal'}
          submission={submission}
          isOnlineOnly
          disabled={isUploading}
        />
      }
    >
      {deal ? (
        <NoticeLine text="Everyone who can see this deal will see that you edited it." />
      ) : (
        <AudienceField control={control} />
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Maple Court"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('sponsor')}
      />
      <TextField
        control={control}
        name="sponsor"
        label="Sponsor"
        placeholder="Who’s offering it?"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <SegmentedField
        control={control}
        name="relation"
        label="Your stake"
        options={RELATION_OPTIONS}
      />
      <TextField
        control={control}
        name="summary"
        label="Summary"
        placeholder="What it is, how it makes money, and the main risks"
        multiline
        characterLimit={dealLimits.summary.maxLength}
      />
      <SectionHeading title="Optional details" />
      <CurrencyField control={control} name="currency" />
      <AmountField
        control={control}
        name="minimumAmount"
        label="Minimum investment"
        currency={currency}
      />
      <TextField
        control={control}
        name="targetReturnPercent"
        label="Target return (% a year)"
        inputMode="decimal"
      />
      <DateField control={control} name="closingDate" label="Closing date" />
      <TextField
        control={control}
        name="link"
        label="Link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AttachmentField control={control} upload={upload} />
    </FormScreen>
  );
}

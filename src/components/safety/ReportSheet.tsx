import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useDiscardConfirmation } from '../../hooks/useUnsavedChangesGuard';
import { apiLimits } from '../../services/generated/apiLimits';
import type { ReportReason, ReportTargetType } from '../../services/generated/schema';
import { createOptionalTextSchema } from '../../utils/fieldSchemas';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { NoticeLine } from '../common/NoticeLine';
import { FieldFrame } from '../forms/FieldFrame';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { BottomSheet } from '../modals/BottomSheet';
import { REASON_LABELS, REPORT_TEXTS } from './reportText';

const detailsLimits = apiLimits.CreateReportRequest.details;

const reportSchema = object({
  reason: string<ReportReason>().required('Choose a reason.'),
  details: createOptionalTextSchema(detailsLimits),
});

interface ReportSheetProps {
  targetType: ReportTargetType;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (values: { reason: ReportReason; details: string }) => Promise<unknown>;
  onClose: () => void;
}

export function ReportSheet({ targetType, onSubmit, onClose }: ReportSheetProps) {
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({ defaultValues: { details: '' }, resolver: yupResolver(reportSchema) });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  const submission = useFormSubmission(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  const { title, reasons, notice } = REPORT_TEXTS[targetType];

  async function handleClose() {
    if (form.getValues('details').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={handleClose}
      footer={<SubmitButton label="Send report" submission={submission} />}
    >
      <FieldFrame label="What’s wrong?" errorMessage={fieldState.error?.message}>
        <ChipRow wraps>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={REASON_LABELS[reason]}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <TextField
        control={form.control}
        name="details"
        label="Details (optional)"
        placeholder="Anything that helps us understand"
        multiline
        characterLimit={detailsLimits.maxLength}
      />
      <NoticeLine icon="shield-checkmark-outline" text={notice} />
    </BottomSheet>
  );
}

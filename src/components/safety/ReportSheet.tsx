import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useDiscardConfirmation } from '../../hooks/useUnsavedChangesGuard';
import { apiLimits } from '../../services/generated/apiLimits';
import type { ReportReason, ReportTargetType } from '../../services/generated/schema';
import { createOptionalTextSchema } from '../../utils/fieldSchemas';
import { NoticeLine } from '../common/NoticeLine';
import { SelectField } from '../forms/SelectField';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { BottomSheet } from '../modals/BottomSheet';
import { REASON_OPTIONS, REPORT_TEXTS } from './reportText';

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
      <NoticeLine icon="shield-checkmark-outline" text={notice} />
      <SelectField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What’s wrong?"
        options={reasons.map((value) => ({ value, ...REASON_OPTIONS[value] }))}
      />
      <TextField
        control={form.control}
        name="details"
        label="Details (optional)"
        placeholder="Anything that helps us understand"
        multiline
        characterLimit={detailsLimits.maxLength}
      />
    </BottomSheet>
  );
}

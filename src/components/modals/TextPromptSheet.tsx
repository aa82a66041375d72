import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useDiscardConfirmation } from '../../hooks/useUnsavedChangesGuard';
import type { ErrorMessages } from '../../services/apiError';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { BottomSheet } from './BottomSheet';

interface TextPromptSheetProps {
  title: string;
  label: string;
  initialValue?: string;
  schema: StringSchema<string>;
  submitLabel?: string;
  isSecret?: boolean;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  errorMessages?: ErrorMessages;
  onClose: () => void;
}

/** Asks for one line of text, such as a new name. */
export function TextPromptSheet({
  title,
  label,
  initialValue = '',
  schema,
  submitLabel = 'Save',
  isSecret = false,
  onSubmit,
  errorMessages,
  onClose,
}: TextPromptSheetProps) {
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({
    defaultValues: { text: initialValue },
    resolver: yupResolver(object({ text: schema })),
  });

  async function submitText({ text }: { text: string }) {
    await onSubmit(text);
    onClose();
  }
  const submission = useFormSubmission(form, submitText, errorMessages);

  async function handleClose() {
    const hasUnsavedText = !isSecret && form.getValues('text') !== initialValue;
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={handleClose}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
    >
      <TextField
        control={form.control}
        name="text"
        label={label}
        autoFocus
        selectTextOnFocus
        secureTextEntry={isSecret}
        autoCapitalize={isSecret ? 'none' : 'sentences'}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </BottomSheet>
  );
}

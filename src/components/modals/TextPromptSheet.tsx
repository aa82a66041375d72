import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';

import { useDiscardConfirmation } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage, type ErrorMessages } from '../../services/apiError';
import { Button } from '../common/Button';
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
  const { control, getValues, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialValue },
    resolver: yupResolver(object({ text: schema })),
  });

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setError('text', { message: getErrorMessage(error, errorMessages) });
    }
  });

  async function handleClose() {
    const hasUnsavedText = !isSecret && getValues('text') !== initialValue;
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={handleClose}
      footer={<Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitText} />}
    >
      <TextField
        control={control}
        name="text"
        label={label}
        autoFocus
        selectTextOnFocus
        secureTextEntry={isSecret}
        autoCapitalize={isSecret ? 'none' : 'sentences'}
        returnKeyType="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitText()}
      />
    </BottomSheet>
  );
}

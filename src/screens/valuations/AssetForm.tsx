import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import { UploadProgress } from '../../components/common/UploadProgress';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { hasErrorCode, type ErrorMessages } from '../../services/apiError';
import { UPLOAD_ERROR_MESSAGES } from '../../services/fileUpload';
import type { Valuation } from '../../services/generated/schema';
import { playHaptic } from '../../utils/haptics';
import { usePhotoUploads } from './usePhotoUploads';
import type { AssetValues } from './valuationForm';

const VALUATION_ERROR_MESSAGES: ErrorMessages = {
  ...UPLOAD_ERROR_MESSAGES,
  file_unavailable: 'A photo is no longer available. Remove it and add it again.',
  request_in_progress: 'An estimate is already on its way. Try again once it’s ready.',
};

interface AssetFormProps<Values extends AssetValues> extends PropsWithChildren {
  form: UseFormReturn<Values>;
  header: ReactNode;
  submitLabel: string;
  /** Disables submission, which would leave out the photos that are still being resized. */
  isPickingPhotos: boolean;
  /** Resolves to undefined if the member cancels. */
  sendRequest: (values: Values, photoKeys: string[]) => Promise<Valuation | undefined>;
  /** Leaves the screen after a successful request. */
  onSent: (valuation: Valuation) => void;
}

/** The screen of a valuation request. It asks for consent, uploads the photos, then sends. */
export function AssetForm<Values extends AssetValues>({
  form,
  header,
  submitLabel,
  isPickingPhotos,
  sendRequest,
  onSent,
  children,
}: AssetFormProps<Values>) {
  const requestAiConsent = useAiConsent();
  const { uploadPhotos, cancelUpload, clearUploads, progress } = usePhotoUploads();
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  async function uploadAndSend(values: Values) {
    const photoKeys = await uploadPhotos(values.photos);
    return photoKeys ? sendRequest(values, photoKeys) : undefined;
  }

  async function submitRequest(values: Values) {
    if (!(await requestAiConsent())) return;
    const valuation = await uploadAndSend(values).catch((error: unknown) => {
      if (!hasErrorCode(error, 'file_unavailable')) throw error;
      // The uploads have expired, or an earlier attempt has attached them.
      clearUploads();
      return uploadAndSend(values);
    });
    if (!valuation) return;
    playHaptic('success');
    leaveScreen(() => onSent(valuation));
  }

  const submission = useFormSubmission(form, submitRequest, VALUATION_ERROR_MESSAGES);

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {progress !== null && (
            <UploadProgress label="Photo upload" progress={progress} onCancel={cancelUpload} />
          )}
          <SubmitButton
            label={submitLabel}
            icon="sparkles"
            submission={submission}
            isOnlineOnly
            disabled={isPickingPhotos}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}

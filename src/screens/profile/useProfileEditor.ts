import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePhotoEditor } from '../../hooks/usePhotoEditor';
import { useCurrentUser } from '../../hooks/useSession';
import { UPLOAD_ERROR_MESSAGES } from '../../services/fileUpload';
import { useUpdateCurrentUserMutation } from '../../services/profileApi';
import { profileSchema } from './profileSchema';

const PROFILE_ERROR_MESSAGES = {
  ...UPLOAD_ERROR_MESSAGES,
  handle_taken: 'That handle is taken. Try another.',
};

/** The state behind a ProfileEditorView. */
export function useProfileEditor(onSaved: () => void) {
  const { displayName, handle, aboutMe, interests, photo } = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const photoEditor = usePhotoEditor('profile_photo', photo);
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { displayName, handle, aboutMe, interests },
  });
  const submission = useFormSubmission(
    form,
    async (values) => {
      await updateCurrentUser({ ...values, photoKey: photoEditor.photoKey }).unwrap();
      onSaved();
    },
    PROFILE_ERROR_MESSAGES,
  );

  return { form, photoEditor, submission, isDirty: form.formState.isDirty || photoEditor.isDirty };
}

export type ProfileEditor = ReturnType<typeof useProfileEditor>;

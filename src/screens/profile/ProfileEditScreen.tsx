import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { ProfileFields } from './ProfileFields';
import { useProfileEditor } from './useProfileEditor';

export function ProfileEditScreen({ navigation }: AppScreenProps<'ProfileEdit'>) {
  const showSnackbar = useSnackbar();
  const editor = useProfileEditor(handleSaved);
  const allowLeaving = useUnsavedChangesGuard(editor.isDirty);

  function handleSaved() {
    showSnackbar({ kind: 'success', message: 'Profile saved' });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<StackHeader title="Edit profile" />}
      footer={
        <SubmitButton
          label="Save profile"
          submission={editor.submission}
          disabled={editor.photoEditor.isUploading}
        />
      }
    >
      <ProfileFields editor={editor} />
    </FormScreen>
  );
}

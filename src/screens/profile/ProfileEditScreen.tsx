import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ProfileFields } from './ProfileFields';
import { useProfileEditor } from './useProfileEditor';

export function ProfileEditScreen() {
  const showSnackbar = useSnackbar();
  const editor = useProfileEditor(handleSaved);
  const leaveScreen = useUnsavedChangesGuard(editor.isDirty);

  function handleSaved() {
    showSnackbar({ kind: 'success', message: 'Profile saved.' });
    leaveScreen();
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

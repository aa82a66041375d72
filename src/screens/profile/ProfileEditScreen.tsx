import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ProfileEditorView } from './ProfileEditorView';
import { useProfileEditor } from './useProfileEditor';

export function ProfileEditScreen() {
  const showSnackbar = useSnackbar();
  const editor = useProfileEditor(handleSaved);
  const leaveScreen = useUnsavedChangesGuard(editor.isDirty);

  function handleSaved() {
    showSnackbar({ kind: 'success', message: 'Profile saved.' });
    leaveScreen();
  }

  return <ProfileEditorView editor={editor} header={<StackHeader title="Edit profile" />} />;
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { NoticeLine } from '../../components/common/NoticeLine';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRetryRecovery } from '../../hooks/useRetryRecovery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useChangePasswordMutation } from '../../services/accountApi';
import { NEW_PASSWORD_HINT, passwordChangeSchema } from '../auth/authSchemas';
import { PASSWORD_ERROR_MESSAGES } from './accountErrors';

export function PasswordChangeScreen() {
  const showSnackbar = useSnackbar();
  const [changePassword] = useChangePasswordMutation();
  const sendWithRecovery = useRetryRecovery('incorrect_password');
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(
    form,
    async (values) => {
      await sendWithRecovery({
        send: () => changePassword(values).unwrap(),
        recover: () => changePassword({ ...values, currentPassword: values.newPassword }).unwrap(),
      });
      showSnackbar({ kind: 'success', message: 'Password changed.' });
      leaveScreen();
    },
    PASSWORD_ERROR_MESSAGES,
  );

  return (
    <FormScreen
      header={<StackHeader title="Change password" />}
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgot it? Sign out, then reset it from the sign-in screen."
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <NoticeLine text="You stay signed in here. Your other devices will be signed out." />
    </FormScreen>
  );
}

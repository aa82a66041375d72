import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useRetryRecovery } from '../../hooks/useRetryRecovery';
import { confirmPasswordReset, requestPasswordReset, signIn } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { NEW_PASSWORD_HINT, passwordResetSchema, RESET_CODE_LENGTH } from './authSchemas';
import { FormIntroduction } from './FormIntroduction';

const RESET_ERROR_MESSAGES = {
  invalid_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
};

export function PasswordResetScreen({ route }: AppScreenProps<'PasswordReset'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const reportMutation = useMutationFeedback();
  const showSnackbar = useSnackbar();
  const sendWithRecovery = useRetryRecovery('invalid_reset_code');
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useFormSubmission(
    form,
    async (values) => {
      await sendWithRecovery({
        send: () => dispatch(confirmPasswordReset({ ...values, email })).unwrap(),
        recover: () => dispatch(signIn({ email, password: values.password })).unwrap(),
      });
      showSnackbar({ kind: 'success', message: 'Password changed. Other devices are signed out.' });
    },
    RESET_ERROR_MESSAGES,
  );

  async function resendCode() {
    const request = dispatch(requestPasswordReset({ email }));
    if (await reportMutation(request, 'New code sent. Earlier ones no longer work.')) {
      form.resetField('code');
    }
  }

  return (
    <FormScreen
      header={<StackHeader title="New password" />}
      footer={<SubmitButton label="Change password" submission={submission} />}
    >
      <FormIntroduction
        title="Check your email"
        message={`If ${email} has an account, we’ve sent it a code. It works for 30 minutes.`}
      />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint={`${RESET_CODE_LENGTH} letters and numbers.`}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button variant="plain" size="compact" label="Send a new code" onPress={resendCode} />
    </FormScreen>
  );
}

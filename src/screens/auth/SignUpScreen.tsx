import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRetryRecovery } from '../../hooks/useRetryRecovery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { resumeSignUp, signUp } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { NEW_PASSWORD_HINT, signUpSchema } from './authSchemas';
import { EmailField } from './EmailField';
import { FormIntroduction } from './FormIntroduction';
import { LegalNotice } from './LegalNotice';

const SIGN_UP_ERROR_MESSAGES = {
  email_taken: 'This email already has an account. Sign in instead.',
};

export function SignUpScreen({ navigation }: AppScreenProps<'SignUp'>) {
  const dispatch = useAppDispatch();
  const sendWithRecovery = useRetryRecovery('email_taken');
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(
    form,
    ({ displayName, ...credentials }) =>
      sendWithRecovery({
        send: () => dispatch(signUp({ displayName, ...credentials })).unwrap(),
        recover: () => dispatch(resumeSignUp(credentials)).unwrap(),
      }),
    SIGN_UP_ERROR_MESSAGES,
  );

  function openSignIn() {
    leaveScreen(() => navigation.replace('SignIn', { email: form.getValues('email') }));
  }

  return (
    <FormScreen
      header={<StackHeader title="Create account" />}
      footer={<SubmitButton label="Create account" submission={submission} />}
    >
      <FormIntroduction
        title="Join Covestly"
        message="Your plans, valuations and documents stay hidden from other members."
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        hint="Other members never see it."
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        isNew
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <LegalNotice />
      <Button variant="plain" size="compact" label="I have an account" onPress={openSignIn} />
    </FormScreen>
  );
}

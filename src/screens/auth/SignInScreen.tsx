import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { signIn } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { signInSchema } from './authSchemas';
import { EmailField } from './EmailField';
import { FormIntroduction } from './FormIntroduction';

const SIGN_IN_ERROR_MESSAGES = { invalid_credentials: 'That email and password don’t match.' };

export function SignInScreen({ navigation, route }: AppScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submission = useFormSubmission(
    form,
    (values) => dispatch(signIn(values)).unwrap(),
    SIGN_IN_ERROR_MESSAGES,
  );

  function openPasswordReset() {
    navigation.navigate('PasswordResetRequest', { email: form.getValues('email') });
  }

  return (
    <FormScreen
      header={<StackHeader title="Sign in" />}
      footer={<SubmitButton label="Sign in" submission={submission} />}
    >
      <FormIntroduction title="Welcome back" message="Pick up where you left off." />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button variant="plain" size="compact" label="Forgot password?" onPress={openPasswordReset} />
    </FormScreen>
  );
}

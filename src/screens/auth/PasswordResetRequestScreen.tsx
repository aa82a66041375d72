import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { requestPasswordReset } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { passwordResetRequestSchema } from './authSchemas';
import { EmailField } from './EmailField';
import { FormIntroduction } from './FormIntroduction';

export function PasswordResetRequestScreen({
  navigation,
  route,
}: AppScreenProps<'PasswordResetRequest'>) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: yupResolver(passwordResetRequestSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submission = useFormSubmission(form, async ({ email }) => {
    await dispatch(requestPasswordReset({ email })).unwrap();
    navigation.navigate('PasswordReset', { email });
  });

  return (
    <FormScreen
      header={<StackHeader title="Forgot password" />}
      footer={<SubmitButton label="Send code" submission={submission} />}
    >
      <FormIntroduction
        title="Reset your password"
        message="We’ll email you a code to choose a new one."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}

import { PasswordResetRequestScreen } from '../../screens/auth/PasswordResetRequestScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { AppStack } from '../AppStack';

export const authScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    <AppStack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <AppStack.Screen name="SignUp" getComponent={() => SignUpScreen} />
    <AppStack.Screen name="PasswordResetRequest" getComponent={() => PasswordResetRequestScreen} />
    <AppStack.Screen name="PasswordReset" getComponent={() => PasswordResetScreen} />
  </AppStack.Group>
);

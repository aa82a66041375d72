import { PasswordResetRequestScreen } from '../../screens/auth/PasswordResetRequestScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { AppStack } from '../AppStack';

export const authScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Welcome" component={WelcomeScreen} />
    <AppStack.Screen name="SignIn" component={SignInScreen} />
    <AppStack.Screen name="SignUp" component={SignUpScreen} />
    <AppStack.Screen name="PasswordResetRequest" component={PasswordResetRequestScreen} />
    <AppStack.Screen name="PasswordReset" component={PasswordResetScreen} />
  </AppStack.Group>
);

import { AccountDeleteScreen } from '../../screens/account/AccountDeleteScreen';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { DevicesScreen } from '../../screens/account/DevicesScreen';
import { PasswordChangeScreen } from '../../screens/account/PasswordChangeScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { MyProfileScreen } from '../../screens/profile/MyProfileScreen';
import { ProfileEditScreen } from '../../screens/profile/ProfileEditScreen';
import { ProfileSetupScreen } from '../../screens/profile/ProfileSetupScreen';
import { AppStack } from '../AppStack';

export const profileSetupScreens = (
  <AppStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

export const profileScreens = (
  <AppStack.Group>
    <AppStack.Screen name="MyProfile" component={MyProfileScreen} />
    <AppStack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <AppStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <AppStack.Screen name="Account" component={AccountScreen} />
    <AppStack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <AppStack.Screen name="Devices" component={DevicesScreen} />
    <AppStack.Screen name="AccountDelete" component={AccountDeleteScreen} />
  </AppStack.Group>
);

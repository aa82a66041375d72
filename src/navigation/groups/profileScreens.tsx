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
  <AppStack.Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
);

export const profileScreens = (
  <AppStack.Group>
    <AppStack.Screen name="MyProfile" getComponent={() => MyProfileScreen} />
    <AppStack.Screen name="ProfileEdit" getComponent={() => ProfileEditScreen} />
    <AppStack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
    <AppStack.Screen name="Account" getComponent={() => AccountScreen} />
    <AppStack.Screen name="PasswordChange" getComponent={() => PasswordChangeScreen} />
    <AppStack.Screen name="Devices" getComponent={() => DevicesScreen} />
    <AppStack.Screen name="AccountDelete" getComponent={() => AccountDeleteScreen} />
  </AppStack.Group>
);

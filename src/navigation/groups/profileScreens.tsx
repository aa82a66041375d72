import { AccountScreen } from '../../screens/account/AccountScreen';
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
  </AppStack.Group>
);

import { GroupCreateScreen } from '../../screens/groups/GroupCreateScreen';
import { GroupEditScreen } from '../../screens/groups/GroupEditScreen';
import { GroupInfoScreen } from '../../screens/groups/GroupInfoScreen';
import { GroupInviteScreen } from '../../screens/groups/GroupInviteScreen';
import { BlockedMembersScreen } from '../../screens/people/BlockedMembersScreen';
import { InvitationsScreen } from '../../screens/people/InvitationsScreen';
import { UserProfileScreen } from '../../screens/people/UserProfileScreen';
import { AppStack } from '../AppStack';

export const peopleScreens = (
  <AppStack.Group>
    <AppStack.Screen name="UserProfile" component={UserProfileScreen} />
    <AppStack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <AppStack.Screen name="Invitations" component={InvitationsScreen} />
    <AppStack.Screen name="GroupCreate" component={GroupCreateScreen} />
    <AppStack.Screen name="GroupEdit" component={GroupEditScreen} />
    <AppStack.Screen name="GroupInfo" component={GroupInfoScreen} />
    <AppStack.Screen name="GroupInvite" component={GroupInviteScreen} />
  </AppStack.Group>
);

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
    <AppStack.Screen name="UserProfile" getComponent={() => UserProfileScreen} />
    <AppStack.Screen name="BlockedMembers" getComponent={() => BlockedMembersScreen} />
    <AppStack.Screen name="Invitations" getComponent={() => InvitationsScreen} />
    <AppStack.Screen name="GroupCreate" getComponent={() => GroupCreateScreen} />
    <AppStack.Screen name="GroupEdit" getComponent={() => GroupEditScreen} />
    <AppStack.Screen name="GroupInfo" getComponent={() => GroupInfoScreen} />
    <AppStack.Screen name="GroupInvite" getComponent={() => GroupInviteScreen} />
  </AppStack.Group>
);

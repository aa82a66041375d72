export type PeopleRoutes = {
  UserProfile: { userId: string };
  BlockedMembers: undefined;
  Invitations: { segment: 'received' | 'sent' } | undefined;
  GroupCreate: undefined;
  GroupEdit: { groupId: string };
  GroupInfo: { groupId: string };
  GroupInvite: { groupId: string };
};

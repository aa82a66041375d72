export type PeopleRoutes = {
  UserProfile: { userId: string };
  GroupInfo: { groupId: string };
  GroupCreate: undefined;
  Invitations: undefined;
};

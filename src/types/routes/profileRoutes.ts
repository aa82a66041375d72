export type ProfileRoutes = {
  ProfileSetup: undefined;
  MyProfile: undefined;
  ProfileEdit: undefined;
  NotificationSettings: undefined;
  Account: undefined;
};

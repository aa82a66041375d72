export type ProfileRoutes = {
  ProfileSetup: undefined;
  MyProfile: undefined;
  ProfileEdit: undefined;
  NotificationSettings: undefined;
  Account: undefined;
  PasswordChange: undefined;
  Devices: undefined;
  AccountDelete: undefined;
};

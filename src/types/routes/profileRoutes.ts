export type ProfileRoutes = {
  ProfileSetup: undefined;
  MyProfile: undefined;
  ProfileEdit: undefined;
  Account: undefined;
};

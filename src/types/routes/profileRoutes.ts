export type ProfileRoutes = {
  ProfileSetup: undefined;
  MyProfile: undefined;
};

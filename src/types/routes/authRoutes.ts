export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PasswordResetRequest: { email?: string } | undefined;
  PasswordReset: { email: string };
};

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: undefined;
  PasswordResetRequest: { email?: string } | undefined;
  PasswordReset: { email: string };
};

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The stack that is shown in place of the app while there is no valid session. */
export type AuthRoutes = {
  ServerSetup: undefined;
  ServerChange: undefined;
  SignIn: undefined;
  SessionExpired: undefined;
  InvitationAccept: undefined;
  PasswordForgot: { email: string };
  /** `requestedFor` is the email address for which a code was just requested. */
  PasswordReset: { requestedFor: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;

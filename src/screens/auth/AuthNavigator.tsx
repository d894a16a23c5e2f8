import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStatus, useSignInDetails } from '../../hooks/useSession';
import type { AuthRoutes } from '../../types/routes/auth';
import { InvitationAcceptScreen } from './InvitationAcceptScreen';
import { PasswordForgotScreen } from './PasswordForgotScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SessionExpiredScreen } from './SessionExpiredScreen';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  const { serverUrl } = useSignInDetails();
  const isSessionExpired = useAppStatus() === 'sessionExpired';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {serverUrl === null ? (
        <Stack.Screen name="ServerSetup" component={ServerAddressScreen} />
      ) : (
        <>
          {isSessionExpired ? (
            <Stack.Screen
              name="SessionExpired"
              component={SessionExpiredScreen}
            />
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
          <Stack.Screen name="ServerChange" component={ServerAddressScreen} />
          <Stack.Screen
            name="InvitationAccept"
            component={InvitationAcceptScreen}
          />
          <Stack.Screen
            name="PasswordForgot"
            component={PasswordForgotScreen}
          />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

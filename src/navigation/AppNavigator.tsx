import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { KitProvider } from '../components/ui';
import { useAppStatus } from '../hooks/useSession';
import { AuthNavigator } from '../screens/auth/AuthNavigator';
import { StartupScreen } from '../screens/recovery/StartupScreen';
import { StorageFailedScreen } from '../screens/recovery/StorageFailedScreen';
import { MainNavigator } from './MainNavigator';

const SCREENS_BY_STATUS = {
  starting: StartupScreen,
  storageFailed: StorageFailedScreen,
  signedOut: AuthNavigator,
  sessionExpired: AuthNavigator,
  signedIn: MainNavigator,
};

export function AppNavigator({
  initialState,
}: {
  initialState?: InitialState;
}) {
  const Screen = SCREENS_BY_STATUS[useAppStatus()];
  return (
    <NavigationContainer
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <KitProvider>
        <Screen />
      </KitProvider>
    </NavigationContainer>
  );
}

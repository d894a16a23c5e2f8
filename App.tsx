import { lruMemoize } from '@reduxjs/toolkit';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeProvider } from './src/hooks/RuntimeProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { RecoveryBoundary } from './src/screens/recovery/RecoveryBoundary';
import type { Services } from './src/services/types';
import { createAppRuntime } from './src/sync/runtime';

// Android mounts `App` again in the same process whenever it recreates the activity. A second
// runtime would sync the same storage as the first.
const getRuntime = lruMemoize((services: Services) =>
  createAppRuntime(services),
);

export function App({ services }: { services: Services }) {
  const runtime = getRuntime(services);
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <RuntimeProvider runtime={runtime}>
        <RecoveryBoundary>
          <AppNavigator />
        </RecoveryBoundary>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}

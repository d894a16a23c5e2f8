import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeProvider } from './src/hooks/RuntimeProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { RecoveryBoundary } from './src/screens/recovery/RecoveryBoundary';
import type { Services } from './src/services/types';
import { createAppRuntime } from './src/sync/runtime';

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createAppRuntime(services));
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

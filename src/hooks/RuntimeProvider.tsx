import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import type { AppRuntime } from '../sync/runtime';
import { RuntimeContext } from './useRuntime';

interface RuntimeProviderProps {
  runtime: AppRuntime<Services>;
  children: ReactNode;
}

/** Starts `runtime`, which then outlives the React tree, as a recovery screen remounts it. */
export function RuntimeProvider({
  runtime,
  children,
}: RuntimeProviderProps): ReactElement {
  useEffect(() => {
    runtime.start();
    // iOS reports `inactive` for system prompts, during which the app is still on screen.
    runtime.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', status =>
      runtime.setForeground(status !== 'background'),
    );
    return () => subscription.remove();
  }, [runtime]);

  return (
    <ServicesContext value={runtime.services}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>{children}</Provider>
      </RuntimeContext>
    </ServicesContext>
  );
}

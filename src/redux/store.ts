import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
  type Storage,
} from 'redux-persist';
import { rootReducer, type RootState } from './rootReducer';

export type AppStore = Store<RootState>;

export interface PersistedStore {
  store: AppStore;
  /** Restores the session and preferences. Rejects if the read fails; may then be called again. */
  rehydrate(): Promise<void>;
  /** Resolves once the current session and preferences have been written. */
  flush(): Promise<void>;
}

export function createAppStore(storage: Storage): PersistedStore {
  let storedState: PersistedState;
  let persistor: Persistor | null = null;

  const config: PersistConfig<RootState> = {
    key: 'root',
    storage,
    whitelist: ['session', 'preferences'],
    timeout: 0,
    // redux-persist takes a failed read for an empty store, so `rehydrate` reads first.
    getStoredState: () => Promise.resolve(storedState),
    // An unwritten session costs a sign-in after the next restart, and loses no work.
    writeFailHandler: error => console.warn('Session write failed', error),
  };

  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    // Both development checks walk the whole replica on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  return {
    store,
    async rehydrate() {
      if (persistor === null) {
        storedState = (await getStoredState(config)) as PersistedState;
        await new Promise<void>(resolve => {
          persistor = persistStore(store, null, resolve);
        });
      }
    },
    async flush() {
      await persistor?.flush();
    },
  };
}

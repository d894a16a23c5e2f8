import { preferencesChanged } from '../redux/preferences/slice';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

export function useSetupVisibility(): { isHidden: boolean; hide(): void } {
  const { store } = useRuntime();
  const { id } = useCurrentUser();
  return {
    isHidden: useAppSelector(
      state => state.preferences.setupHiddenByUserId === id,
    ),
    hide: () => store.dispatch(preferencesChanged({ setupHiddenByUserId: id })),
  };
}

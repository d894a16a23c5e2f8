import { useCallback, useState } from 'react';
import { useRuntime } from './useRuntime';

export interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

export function useRefresh(): RefreshProps {
  const { refresh } = useRuntime();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }, [refresh]);
  return { refreshing, onRefresh };
}

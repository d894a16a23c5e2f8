import { useCallback, useEffect, useRef, useState } from 'react';
import type { ApiOperation, HttpClient } from '../api/client';
import { isApiError } from '../api/errors';
import { getUserMessage } from '../utils/errors';
import { useAppSelector } from './useAppSelector';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';
import { useStableCallback } from './useStableCallback';

interface QueryState<T> {
  data: T | undefined;
  isLoading: boolean;
  /** The last request's failure, in the user's words. */
  error: string | null;
  isOffline: boolean;
}

export interface ApiQuery<T> extends QueryState<T> {
  /** Keeps the previous `data` while it loads. Never rejects. */
  refetch(): Promise<void>;
}

const LOADING_STATE = { isLoading: true, error: null, isOffline: false };

/** An online-only write. On success it pulls, so the replica shows the result. */
export function useApiAction<Args extends unknown[], T>(
  operation: (http: HttpClient, ...args: Args) => ReturnType<ApiOperation<T>>,
): AsyncAction<Args, T> {
  const { api, refresh } = useRuntime();
  return useAsyncAction(async (...args: Args) => {
    const data = await api.request(http => operation(http, ...args));
    await refresh();
    return data;
  });
}

/** An online-only read. It runs when `operation` changes, and again on reconnect if it failed. */
export function useApiQuery<T>(operation: ApiOperation<T>): ApiQuery<T> {
  const { api } = useRuntime();
  const isOnline = useAppSelector(state => state.syncStatus.isOnline);
  const latestRequestNumber = useRef(0);
  const [query, setQuery] = useState<QueryState<T>>({
    ...LOADING_STATE,
    data: undefined,
  });

  const refetch = useCallback(async () => {
    const requestNumber = ++latestRequestNumber.current;
    setQuery(previous => ({ ...previous, ...LOADING_STATE }));
    const outcome = await api.request(operation).then(
      data => ({ data }),
      (error: unknown) => ({
        error: getUserMessage(error),
        isOffline: isApiError(error, 'unreachable'),
      }),
    );
    if (requestNumber === latestRequestNumber.current) {
      setQuery(previous => ({ ...previous, ...outcome, isLoading: false }));
    }
  }, [api, operation]);

  useEffect(() => {
    setQuery({ ...LOADING_STATE, data: undefined });
    refetch();
  }, [refetch]);

  const refetchIfOffline = useStableCallback(() => {
    if (query.isOffline) {
      refetch();
    }
  });
  useEffect(() => {
    if (isOnline) {
      refetchIfOffline();
    }
  }, [isOnline, refetchIfOffline]);

  return { ...query, refetch };
}

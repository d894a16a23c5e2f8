import { useCallback, useEffect, useState } from 'react';
import type { HttpClient } from '../../api/client';
import { useApiQuery } from '../../hooks/useApi';
import { useRuntime } from '../../hooks/useRuntime';

const POLL_INTERVAL_MS = 3000;

/** One page of exports, newest first. It is polled while one of them is running. */
export function useErpHistory() {
  const { environment } = useRuntime();
  const [before, setBefore] = useState<number>();
  const query = useApiQuery(
    useCallback(
      (http: HttpClient) =>
        http.GET('/erp/exports', { params: { query: { before } } }),
      [before],
    ),
  );
  const { data, isLoading, refetch } = query;
  const hasRunningExport =
    data?.exports.some(({ status }) => status === 'pending') ?? false;

  useEffect(() => {
    if (hasRunningExport && !isLoading) {
      return environment.setTimer(refetch, POLL_INTERVAL_MS);
    }
  }, [environment, hasRunningExport, isLoading, refetch]);

  return {
    query,
    hasRunningExport,
    isFirstPage: before === undefined,
    showOlderPage: () => setBefore(data?.nextBefore ?? undefined),
    showFirstPage: () =>
      before === undefined ? refetch() : setBefore(undefined),
  };
}

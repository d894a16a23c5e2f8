import { useCallback, useRef, useState } from 'react';
import { ApiError, isApiError } from '../api/errors';
import { getUserMessage } from '../utils/errors';
import { isDeepEqual } from '../utils/objects';
import { useStableCallback } from './useStableCallback';

export interface ActionFailure {
  isSuccess: false;
  message: string;
  code: string | null;
}

export type ActionResult<T> = { isSuccess: true; data: T } | ActionFailure;

export interface AsyncAction<Args extends unknown[], T> {
  /** Never rejects. A call that repeats a running one's arguments shares its result. */
  run(...args: Args): Promise<ActionResult<T>>;
  isRunning: boolean;
  /** The last run's failure, in the user's words. */
  error: string | null;
  isOffline: boolean;
  clearError(): void;
}

interface Run<Args, T> {
  args: Args;
  result: Promise<ActionResult<T>>;
}

export function useAsyncAction<Args extends unknown[], T>(
  action: (...args: Args) => Promise<T>,
): AsyncAction<Args, T> {
  const runs = useRef<Run<Args, T>[]>([]);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  async function execute(args: Args): Promise<ActionResult<T>> {
    setIsRunning(true);
    setFailure(null);
    try {
      return { isSuccess: true, data: await action(...args) };
    } catch (error) {
      setFailure({ error });
      const code = error instanceof ApiError ? error.code : null;
      return { isSuccess: false, message: getUserMessage(error), code };
    }
  }

  const run = useStableCallback((...args: Args) => {
    const duplicate = runs.current.find(other => isDeepEqual(other.args, args));
    if (duplicate !== undefined) {
      return duplicate.result;
    }
    const result = execute(args).finally(() => {
      runs.current = runs.current.filter(other => other.args !== args);
      setIsRunning(runs.current.length > 0);
    });
    runs.current.push({ args, result });
    return result;
  });

  return {
    run,
    isRunning,
    error: failure && getUserMessage(failure.error),
    isOffline: isApiError(failure?.error, 'unreachable'),
    clearError: useCallback(() => setFailure(null), []),
  };
}

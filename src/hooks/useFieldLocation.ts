import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { LocationResult, Position } from '../services/types';
import { MINUTE_MS } from '../utils/durations';
import { UserFacingError } from '../utils/errors';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';
import { useStableCallback } from './useStableCallback';

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

const LOCATION_REQUIRED_MESSAGE = 'Location is required to record site work';

type FailureStatus = Exclude<LocationResult['status'], 'located'>;
type LocationState = LocationResult | { status: 'idle' | 'locating' };

const FAILURE_MESSAGES: Record<FailureStatus, string> = {
  denied: LOCATION_REQUIRED_MESSAGE,
  blocked: LOCATION_REQUIRED_MESSAGE,
  unavailable: 'Turn on location services, then try again',
  timeout: 'No GPS fix yet. Move to open sky and try again',
};

export interface FieldLocation {
  status: LocationState['status'];
  position: Position | null;
  /** Why there is no position, in the user's words. */
  message: string | null;
  retry(): Promise<void>;
  /** Locates again when the user returns from the settings. */
  openSettings(): Promise<void>;
  /** Resolves with a recent fix, requesting one if needed; null if that fails. */
  getPosition(): Promise<Position | null>;
  /** As `getPosition`, but rejects with a `UserFacingError`. */
  requirePosition(): Promise<Position>;
}

export function useFieldLocation({ startsOnMount = true } = {}): FieldLocation {
  const { location, systemActions } = useServices();
  const { environment } = useRuntime();
  const isForeground = useAppSelector(root => root.syncStatus.isForeground);
  const [state, setState] = useState<LocationState>({
    status: startsOnMount ? 'locating' : 'idle',
  });
  const currentRequest = useRef<Promise<LocationResult> | null>(null);
  const lastFix = useRef<{ result: LocationResult; timeMs: number }>(null);
  const hasOpenedSettings = useRef(false);

  const locate = useStableCallback(() => {
    setState({ status: 'locating' });
    currentRequest.current ??= location.getPosition().then(result => {
      currentRequest.current = null;
      lastFix.current =
        result.status === 'located'
          ? { result, timeMs: environment.getTime() }
          : null;
      setState(result);
      return result;
    });
    return currentRequest.current;
  });

  const getRecentResult = useStableCallback(async () => {
    const fix = lastFix.current;
    const isRecent =
      fix !== null &&
      Math.abs(environment.getTime() - fix.timeMs) <= MAX_FIX_AGE_MS;
    return isRecent ? fix.result : locate();
  });

  useEffect(() => {
    if (startsOnMount) {
      locate();
    }
  }, [startsOnMount, locate]);

  useEffect(() => {
    if (isForeground && hasOpenedSettings.current) {
      hasOpenedSettings.current = false;
      locate();
    }
  }, [isForeground, locate]);

  const messages: Partial<Record<LocationState['status'], string>> =
    FAILURE_MESSAGES;
  return {
    status: state.status,
    position: state.status === 'located' ? state.position : null,
    message: messages[state.status] ?? null,
    retry: useStableCallback(async () => {
      await locate();
    }),
    openSettings: useStableCallback(() => {
      hasOpenedSettings.current = true;
      return systemActions.openSettings();
    }),
    getPosition: useStableCallback(async () => {
      const result = await getRecentResult();
      return result.status === 'located' ? result.position : null;
    }),
    requirePosition: useStableCallback(async () => {
      const result = await getRecentResult();
      if (result.status !== 'located') {
        throw new UserFacingError(
          FAILURE_MESSAGES[result.status],
          `No position: status=${result.status}`,
        );
      }
      return result.position;
    }),
  };
}

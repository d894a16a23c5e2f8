import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
} from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Location, LocationResult } from '../types';

type FixOptions = Parameters<typeof Geolocation.getCurrentPosition>[2];

// Without a network, a cold GPS fix can take tens of seconds.
const FRESH_FIX_OPTIONS: FixOptions = {
  timeout: 30_000,
  maximumAge: 5_000,
  showLocationDialog: true,
};
const RECENT_FIX_OPTIONS: FixOptions = {
  timeout: 10_000,
  maximumAge: 120_000,
  showLocationDialog: false,
};

/** Android 12 ignores a request for the precise location alone. */
function getPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

/** An approximate location counts as granted: its `accuracyM` is recorded with it. */
function combineStatuses(statuses: Record<string, PermissionStatus>) {
  const precedence = ['granted', 'denied', 'blocked'] as const;
  return (
    precedence.find(status => Object.values(statuses).includes(status)) ??
    'unavailable'
  );
}

function getErrorStatus({ code }: GeoError) {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.TIMEOUT:
      return 'timeout';
    default:
      return 'unavailable';
  }
}

function readPosition(options: FixOptions): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords, mocked }) =>
        resolve({
          status: 'located',
          position: {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            isMocked: mocked,
          },
        }),
      error => resolve({ status: getErrorStatus(error) }),
      {
        ...options,
        accuracy: { android: 'high', ios: 'nearestTenMeters' },
        distanceFilter: 0,
        // GPS alone is enough, so continue if the user declines Google's location service.
        forceRequestLocation: true,
      },
    );
  });
}

async function requestPosition(): Promise<LocationResult> {
  const status = combineStatuses(await requestMultiple(getPermissions()));
  return status === 'granted' ? readPosition(FRESH_FIX_OPTIONS) : { status };
}

export function createLocation(): Location {
  // Android answers a second permission request with a refusal while the first prompt is open.
  let pendingResult: Promise<LocationResult> | null = null;

  return {
    getPosition() {
      pendingResult ??= requestPosition()
        .catch((): LocationResult => ({ status: 'unavailable' }))
        .finally(() => {
          pendingResult = null;
        });
      return pendingResult;
    },

    async getPositionIfPermitted() {
      if (
        combineStatuses(await checkMultiple(getPermissions())) !== 'granted'
      ) {
        return null;
      }
      const result = await readPosition(RECENT_FIX_OPTIONS);
      return result.status === 'located' ? result.position : null;
    },
  };
}

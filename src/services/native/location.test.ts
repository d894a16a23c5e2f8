import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createLocation } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1, TIMEOUT: 3 },
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const fix = {
  coords: { latitude: 6.6, longitude: 3.35, accuracy: 12 },
  mocked: true,
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  requestMultiple.mockResolvedValue({ [FINE]: 'granted', [COARSE]: 'granted' });
  checkMultiple.mockResolvedValue({ [FINE]: 'granted', [COARSE]: 'granted' });
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(fix),
  );
});

function failWithCode(code) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code }),
  );
}

describe('getPosition', () => {
  test('returns the fix with its accuracy and mock flag', async () => {
    expect(await createLocation().getPosition()).toEqual({
      status: 'located',
      position: { lat: 6.6, lng: 3.35, accuracyM: 12, isMocked: true },
    });
  });

  test('accepts no cached fix older than 5 seconds', async () => {
    await createLocation().getPosition();

    expect(Geolocation.getCurrentPosition.mock.calls[0][2].maximumAge).toBe(
      5000,
    );
  });

  test.each([
    ['android', [FINE, COARSE]],
    ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ])('requests foreground permissions on %s', async (platform, permissions) => {
    Platform.OS = platform;

    await createLocation().getPosition();

    expect(requestMultiple).toHaveBeenCalledWith(permissions);
  });

  test.each([
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
    ['unavailable', 'unavailable', 'unavailable'],
    ['blocked', 'granted', 'located'],
  ])(
    'maps fine=%s and coarse=%s to %s',
    async (fine, coarse, expectedStatus) => {
      requestMultiple.mockResolvedValue({ [FINE]: fine, [COARSE]: coarse });

      expect((await createLocation().getPosition()).status).toBe(
        expectedStatus,
      );
    },
  );

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [4, 'unavailable'],
    [5, 'unavailable'],
    [-1, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    failWithCode(code);

    expect(await createLocation().getPosition()).toEqual({ status });
  });

  test('resolves as unavailable when the permission request rejects', async () => {
    requestMultiple.mockRejectedValue(new Error('No current activity'));

    expect(await createLocation().getPosition()).toEqual({
      status: 'unavailable',
    });
  });

  test('prompts once for concurrent calls', async () => {
    const location = createLocation();

    await Promise.all([location.getPosition(), location.getPosition()]);

    expect(requestMultiple).toHaveBeenCalledTimes(1);
  });

  test('requests permission again after a refusal', async () => {
    const location = createLocation();
    requestMultiple.mockResolvedValueOnce({
      [FINE]: 'denied',
      [COARSE]: 'denied',
    });
    await location.getPosition();

    expect((await location.getPosition()).status).toBe('located');
  });
});

describe('getPositionIfPermitted', () => {
  test('returns the position when permitted', async () => {
    expect(await createLocation().getPositionIfPermitted()).toMatchObject({
      lat: 6.6,
      lng: 3.35,
    });
  });

  test('returns null without prompting when not permitted', async () => {
    checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });

    expect(await createLocation().getPositionIfPermitted()).toBeNull();
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('returns null when there is no fix', async () => {
    failWithCode(3);

    expect(await createLocation().getPositionIfPermitted()).toBeNull();
  });
});

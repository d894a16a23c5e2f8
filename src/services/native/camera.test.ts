import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { camera } from './camera';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = {
  uri: 'file:///cache/a.jpg',
  type: 'image/jpeg',
  fileSize: 2048,
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  launchCamera.mockResolvedValue({ assets: [asset] });
  launchImageLibrary.mockResolvedValue({ assets: [asset] });
});

describe.each([
  ['takePhoto', launchCamera],
  ['pickFromGallery', launchImageLibrary],
])('%s', (method, launchPicker) => {
  test('returns the photo', async () => {
    expect(await camera[method]()).toEqual({
      status: 'captured',
      photo: {
        uri: 'file:///cache/a.jpg',
        mimeType: 'image/jpeg',
        byteCount: 2048,
      },
    });
  });

  test('scales the photo to 1,600 px', async () => {
    await camera[method]();

    expect(launchPicker.mock.calls[0][0]).toMatchObject({
      maxWidth: 1600,
      maxHeight: 1600,
    });
  });

  test.each(['image/jpg', 'image/heic', 'image/heif'])(
    'reports a JPEG labelled %s as image/jpeg',
    async type => {
      launchPicker.mockResolvedValue({
        assets: [{ ...asset, type }],
      });

      expect((await camera[method]()).photo.mimeType).toBe('image/jpeg');
    },
  );

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
    [{ assets: [] }, 'unavailable'],
  ])('maps %j to %s', async (response, status) => {
    launchPicker.mockResolvedValue(response);

    expect(await camera[method]()).toEqual({ status });
  });
});

test.each([
  ['granted', 'captured'],
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'takePhoto on iOS maps permission %s to %s',
  async (permissionStatus, expectedStatus) => {
    Platform.OS = 'ios';
    request.mockResolvedValue(permissionStatus);

    expect((await camera.takePhoto()).status).toBe(expectedStatus);
  },
);

test('takePhoto on Android requests no permission', async () => {
  await camera.takePhoto();

  expect(request).not.toHaveBeenCalled();
});

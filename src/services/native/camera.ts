import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { Camera, CaptureResult } from '../types';

const MAX_PHOTO_EDGE_PX = 1600;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  quality: 0.8,
  // Converts HEIC, which the server does not accept, to JPEG.
  assetRepresentationMode: 'compatible',
} as const;

// iOS reports JPEG as `image/jpg`. Android keeps the type of a HEIC photo that it scaled to a JPEG.
const JPEG_ALIASES = ['image/jpg', 'image/heic', 'image/heif'];

function toCaptureResult(response: ImagePickerResponse): CaptureResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const asset = response.assets?.[0];
  if (!asset?.uri || !asset.type || !asset.fileSize) {
    return { status: 'unavailable' };
  }
  const mimeType = JPEG_ALIASES.includes(asset.type)
    ? 'image/jpeg'
    : asset.type;
  return {
    status: 'captured',
    photo: { uri: asset.uri, mimeType, byteCount: asset.fileSize },
  };
}

export const camera: Camera = {
  async takePhoto() {
    // On iOS the library opens a black camera if access is denied. Android uses the system's
    // camera app, which needs no permission.
    if (Platform.OS === 'ios') {
      const status = await request(PERMISSIONS.IOS.CAMERA);
      if (status !== 'granted') {
        return { status: status === 'unavailable' ? 'unavailable' : 'denied' };
      }
    }
    return toCaptureResult(
      await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' }),
    );
  },

  async pickFromGallery() {
    return toCaptureResult(await launchImageLibrary(PHOTO_OPTIONS));
  },
};

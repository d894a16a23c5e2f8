import { version } from '../../../package.json';
import type {
  CaptureResult,
  DeviceInfo,
  Location,
  Position,
  Services,
  SystemActions,
} from '../../../src/services/types';
import { API_PATH } from '../apiPath.mts';
import { DatePicker } from './DatePicker';
import { deviceControls, type DeviceState } from './deviceState';
import { drawPhoto } from './drawPhoto';
import { connectivity, network } from './network';
import { createFileStore, createKeyValueStore } from './storage';

const DEVICE_ID_KEY = 'mastline-preview-device-id';

function readPosition(): Position {
  return { accuracyM: 8, ...deviceControls.getState().position };
}

const location: Location = {
  async getPosition() {
    const status = deviceControls.getState().locationStatus;
    return status === 'located'
      ? { status, position: readPosition() }
      : { status };
  },
  async getPositionIfPermitted() {
    return deviceControls.getState().locationStatus === 'located'
      ? readPosition()
      : null;
  },
};

async function capturePhoto(
  source: 'camera' | 'gallery',
): Promise<CaptureResult> {
  if (deviceControls.getState()[source] === 'denied') {
    return { status: 'denied' };
  }
  const blob = await drawPhoto();
  return {
    status: 'captured',
    photo: {
      uri: URL.createObjectURL(blob),
      mimeType: blob.type,
      byteCount: blob.size,
    },
  };
}

const deviceInfo: DeviceInfo = {
  appVersion: version,
  async getDeviceId() {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
    localStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  },
};

async function recordSystemAction(
  lastSystemAction: DeviceState['lastSystemAction'],
): Promise<void> {
  deviceControls.updateState({ lastSystemAction });
}

const systemActions: SystemActions = {
  openSettings: () =>
    recordSystemAction({ type: 'openSettings', text: 'Mastline' }),
  openDirections: ({ lat, lng, label }) =>
    recordSystemAction({
      type: 'openDirections',
      text: `${label} (${lat}, ${lng})`,
    }),
  shareText: text => recordSystemAction({ type: 'shareText', text }),
};

export function createPreviewServices(): Services {
  return {
    camera: {
      takePhoto: () => capturePhoto('camera'),
      pickFromGallery: () => capturePhoto('gallery'),
    },
    connectivity,
    DatePicker,
    deviceInfo,
    fileStore: createFileStore(),
    location,
    network,
    storage: createKeyValueStore('mastline'),
    systemActions,
    defaultServerUrl: window.location.origin + API_PATH,
    allowsCleartextServer: true,
  };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getUniqueId, getVersion } from 'react-native-device-info';
import type { Services } from '../types';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { fileStore } from './fileStore';
import { createLocation } from './location';
import { systemActions } from './systemActions';

export function createNativeServices(): Services {
  return {
    camera,
    connectivity: createConnectivity(),
    DatePicker,
    deviceInfo: { appVersion: getVersion(), getDeviceId: getUniqueId },
    fileStore,
    location: createLocation(),
    network: { fetch, createWebSocket: url => new WebSocket(url) },
    // The library's default export is its legacy store, which Android limits to 6 MB.
    storage: createAsyncStorage('mastline'),
    systemActions,
    defaultServerUrl: null,
    allowsCleartextServer: __DEV__,
  };
}

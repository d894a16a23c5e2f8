import { MEMORY_SERVER_URL } from '../../dev/memoryApi/memoryApi';
import type {
  Network,
  Services,
  SystemActions,
} from '../../src/services/types';
import { FakeCamera } from './fakeCamera';
import { FakeConnectivity } from './fakeConnectivity';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileStore } from './fakeFileStore';
import { FakeLocation } from './fakeLocation';
import { FakeStorage } from './fakeStorage';

class FakeSystemActions implements SystemActions {
  readonly calls: { action: keyof SystemActions; argument?: unknown }[] = [];

  openSettings = async () => {
    this.calls.push({ action: 'openSettings' });
  };

  openDirections = async (argument: unknown) => {
    this.calls.push({ action: 'openDirections', argument });
  };

  shareText = async (argument: string) => {
    this.calls.push({ action: 'shareText', argument });
  };
}

export function createFakeServices(network: Network) {
  return {
    camera: new FakeCamera(),
    connectivity: new FakeConnectivity(),
    DatePicker: FakeDatePicker,
    deviceInfo: { appVersion: '1.0.0', getDeviceId: async () => 'test-device' },
    fileStore: new FakeFileStore(),
    location: new FakeLocation(),
    network,
    storage: new FakeStorage(),
    systemActions: new FakeSystemActions(),
    defaultServerUrl: MEMORY_SERVER_URL as string | null,
    allowsCleartextServer: false as boolean,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

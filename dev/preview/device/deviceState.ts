import type { LocationResult } from '../../../src/services/types';
import { DEFAULT_POSITION } from '../config';

type Permission = 'allowed' | 'denied';

export interface DeviceState {
  isOffline: boolean;
  /** `located` returns `position`; any other value is the result's status. */
  locationStatus: LocationResult['status'];
  position: { lat: number; lng: number; isMocked?: boolean };
  camera: Permission;
  gallery: Permission;
  /** Rejects every write of the key-value store and the file store. */
  isStorageFull: boolean;
  /** The latest request to leave the app, which a browser cannot perform. */
  lastSystemAction: {
    type: 'openSettings' | 'openDirections' | 'shareText';
    text: string;
  } | null;
}

export interface DeviceControls {
  getState(): DeviceState;
  updateState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): () => void;
}

declare global {
  interface Window {
    /** Controls the stand-ins from the console or from Playwright. */
    mastlineDevice: DeviceControls;
  }
}

const STORAGE_KEY = 'mastline-preview-device';

const initialState: DeviceState = {
  isOffline: false,
  locationStatus: 'located',
  position: DEFAULT_POSITION,
  camera: 'allowed',
  gallery: 'allowed',
  isStorageFull: false,
  lastSystemAction: null,
};

function readState(): DeviceState {
  return {
    ...initialState,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

let state = readState();
const listeners = new Set<() => void>();

function publishState(): void {
  state = readState();
  listeners.forEach(listener => listener());
}

// The panel and the app are separate documents, which share `localStorage`.
window.addEventListener('storage', publishState);

export const deviceControls: DeviceControls = {
  getState: () => state,
  updateState(changes) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, ...changes }));
    publishState();
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

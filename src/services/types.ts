import type { ComponentType } from 'react';

export interface Position {
  lat: number;
  lng: number;
  accuracyM?: number;
  isMocked?: boolean;
}

/** `blocked`: the system no longer shows its prompt, so only its settings can grant access. */
export type LocationResult =
  | { status: 'located'; position: Position }
  | { status: 'denied' | 'blocked' | 'unavailable' | 'timeout' };

export interface Location {
  /** Requests permission if needed, then a fresh fix. Never rejects. */
  getPosition(): Promise<LocationResult>;
  /** Returns a recent fix without prompting, or null. */
  getPositionIfPermitted(): Promise<Position | null>;
}

export interface CapturedPhoto {
  /** A temporary file, which the system may delete. */
  uri: string;
  mimeType: string;
  byteCount: number;
}

export type CaptureResult =
  | { status: 'captured'; photo: CapturedPhoto }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Camera {
  takePhoto(): Promise<CaptureResult>;
  pickFromGallery(): Promise<CaptureResult>;
}

/**
 * Durable private files. Each `path` is relative (`<userId>/<photoId>`), because iOS moves the
 * app's container on every update.
 */
export interface FileStore {
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI that `Image` can display, or null if `path` does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Appends the file to a multipart body in the form that the platform's `fetch` sends. */
  appendToFormData(
    formData: FormData,
    fieldName: string,
    file: { path: string; mimeType: string },
  ): Promise<void>;
  /** Rejects, and leaves no file, unless the response has status 200. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    path: string,
  ): Promise<void>;
  /** Deletes a file or a directory. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** A hint only: a request's outcome decides whether the server is reachable. */
export interface Connectivity {
  setReachabilityUrl(url: string): void;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface DeviceInfo {
  appVersion: string;
  getDeviceId(): Promise<string>;
}

/** Dates are calendar days, `YYYY-MM-DD`. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Leaves the app for a system screen or another app. */
export interface SystemActions {
  openSettings(): Promise<void>;
  openDirections(destination: {
    lat: number;
    lng: number;
    label: string;
  }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Network {
  fetch: typeof fetch;
  createWebSocket(url: string): WebSocket;
}

export interface Services {
  camera: Camera;
  connectivity: Connectivity;
  /** Mounted while a date is being chosen. */
  DatePicker: ComponentType<DatePickerProps>;
  deviceInfo: DeviceInfo;
  fileStore: FileStore;
  location: Location;
  network: Network;
  storage: KeyValueStore;
  systemActions: SystemActions;
  /** Prefills the server address; null makes the user enter one. */
  defaultServerUrl: string | null;
  /** False in release builds, which accept only HTTPS servers. */
  allowsCleartextServer: boolean;
}

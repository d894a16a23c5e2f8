import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { workspaceSwitched } from '../actions';

export interface SyncStatusState {
  startup: 'starting' | 'storageFailed' | 'ready';
  isForeground: boolean;
  isOnline: boolean;
  isLive: boolean;
  isSending: boolean;
  /** True once every stored entity is in memory, not only Home's. */
  isHydrated: boolean;
  /** True once the first download is complete. */
  hasDownloaded: boolean;
  lastSyncedAt: string | null;
  /** Why the last pull failed, in the user's words. */
  pullError: string | null;
  /** Server time minus device time; null until it has been measured. */
  clockOffsetMs: number | null;
  /** Device time at the last tick of the minute clock. */
  deviceTimeMs: number;
}

const initialWorkspaceStatus = {
  isLive: false,
  isSending: false,
  isHydrated: false,
  hasDownloaded: false,
  lastSyncedAt: null,
  pullError: null,
  clockOffsetMs: null,
};

const initialState: SyncStatusState = {
  ...initialWorkspaceStatus,
  startup: 'starting',
  isForeground: true,
  isOnline: true,
  deviceTimeMs: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<Partial<SyncStatusState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(workspaceSwitched, state => ({
      ...state,
      ...initialWorkspaceStatus,
    }));
  },
});

export const { syncStatusChanged } = syncStatusSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  serverUrl: string | null;
  /** Prefills the sign-in form. */
  lastEmail: string;
  /** The user who hid Home's remaining set-up steps on this phone. */
  setupHiddenByUserId: string | null;
}

const initialState: Preferences = {
  serverUrl: null,
  lastEmail: '',
  setupHiddenByUserId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  serverUrl: string | null;
  /** Prefills the sign-in form. */
  lastEmail: string;
}

const initialState: Preferences = { serverUrl: null, lastEmail: '' };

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

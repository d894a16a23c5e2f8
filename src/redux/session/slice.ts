import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../types/records';

export interface Session {
  serverUrl: string;
  token: string;
  /** The user as of sign-in; the replica has the current record. */
  user: User;
  isExpired: boolean;
}

export type SignOutReason = 'requested' | 'deactivated';

interface SessionState {
  current: Session | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { current: null, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => ({
      current: action.payload,
      signOutReason: null,
    }),
    sessionExpired(state) {
      if (state.current !== null) {
        state.current.isExpired = true;
      }
    },
    sessionEnded: (_state, action: PayloadAction<SignOutReason>) => ({
      current: null,
      signOutReason: action.payload,
    }),
  },
});

export const { sessionStarted, sessionExpired, sessionEnded } =
  sessionSlice.actions;

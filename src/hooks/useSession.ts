import { useState } from 'react';
import {
  selectAppStatus,
  selectCurrentUser,
  selectServerUrl,
  type AppStatus,
} from '../redux/session/selectors';
import type { Organisation, User } from '../types/records';
import { useAppSelector } from './useAppSelector';
import { useRecords } from './useRecords';
import { useRuntime } from './useRuntime';

export interface SignInDetails {
  serverUrl: string | null;
  lastEmail: string;
  wasDeactivated: boolean;
}

export function useAppStatus(): AppStatus {
  return useAppSelector(selectAppStatus);
}

/** For signed-in screens. One that is still mounted after sign-out keeps its first user. */
export function useCurrentUser(): User {
  const currentUser = useAppSelector(selectCurrentUser);
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (user === null) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}

export function useIsSupervisor(): boolean {
  return useCurrentUser().role === 'supervisor';
}

export function useOrganisation(): Organisation | undefined {
  return useRecords('organisation')[0];
}

export function useSignInDetails(): SignInDetails {
  const { defaultServerUrl } = useRuntime().services;
  return {
    serverUrl: useAppSelector(selectServerUrl) ?? defaultServerUrl,
    lastEmail: useAppSelector(state => state.preferences.lastEmail),
    wasDeactivated: useAppSelector(
      state => state.session.signOutReason === 'deactivated',
    ),
  };
}

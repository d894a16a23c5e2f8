import { createAction, type Action } from '@reduxjs/toolkit';
import { applyChanges, type Tables } from '../../rules/tables';
import type { RecordChange } from '../../types/records';
import { workspaceSwitched } from '../actions';

export interface ReplicaState {
  /** The records as the server last sent them. */
  server: Tables;
  /** `server` with the outbox replayed on top. The root reducer derives it. */
  local: Tables;
}

const initialState: ReplicaState = { server: {}, local: {} };

export const changesStored = createAction<readonly RecordChange[]>(
  'replica/changesStored',
);
export const replicaCleared = createAction('replica/cleared');

/** A plain reducer: Immer would proxy and freeze every record. */
export function replicaReducer(
  state: ReplicaState = initialState,
  action: Action,
): ReplicaState {
  if (changesStored.match(action) && action.payload.length > 0) {
    return { ...state, server: applyChanges(state.server, action.payload) };
  }
  if (replicaCleared.match(action) || workspaceSwitched.match(action)) {
    return { server: {}, local: {} };
  }
  return state;
}

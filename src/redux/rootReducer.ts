import { combineReducers, type Action } from '@reduxjs/toolkit';
import { replayMutations, type Tables } from '../rules/tables';
import type { Mutation } from '../types/mutations';
import { draftsReducer } from './drafts/slice';
import { outboxReducer } from './outbox/slice';
import { preferencesSlice } from './preferences/slice';
import { replicaReducer } from './replica/slice';
import { sessionSlice } from './session/slice';
import { syncStatusSlice } from './syncStatus/slice';

const reduceSlices = combineReducers({
  drafts: draftsReducer,
  outbox: outboxReducer,
  preferences: preferencesSlice.reducer,
  replica: replicaReducer,
  session: sessionSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
});

export type RootState = ReturnType<typeof reduceSlices>;

function listReplayedMutations(state: RootState): Mutation[] {
  return state.outbox.entries
    .filter(({ status }) => status === 'pending' || status === 'acknowledged')
    .map(entry => entry.mutation);
}

function deriveLocalTables(previous: RootState, next: RootState): Tables {
  const { server, local } = next.replica;
  const { userId } = next.outbox;
  if (userId === null) {
    return server;
  }
  const previousMutations = listReplayedMutations(previous);
  const mutations = listReplayedMutations(next);
  const isAppendOnly =
    server === previous.replica.server &&
    previousMutations.every((mutation, index) => mutation === mutations[index]);
  return isAppendOnly
    ? replayMutations(local, mutations.slice(previousMutations.length), userId)
    : replayMutations(server, mutations, userId, local);
}

export function rootReducer(
  state: RootState | undefined,
  action: Action,
): RootState {
  const next = reduceSlices(state, action);
  if (
    state === undefined ||
    (next.replica.server === state.replica.server &&
      next.outbox.entries === state.outbox.entries)
  ) {
    return next;
  }
  const local = deriveLocalTables(state, next);
  return { ...next, replica: { ...next.replica, local } };
}

import { createAction, type Action } from '@reduxjs/toolkit';
import type {
  OutboxEntry,
  OutboxStatus,
  QueuedPhoto,
} from '../../types/outbox';
import { Table } from '../../utils/table';
import { workspaceSwitched, workStored } from '../actions';

export interface OutboxState {
  /** The user whose mutations these are. */
  userId: string | null;
  /** In sending order. */
  entries: readonly OutboxEntry[];
  photos: Table<QueuedPhoto>;
}

const initialState: OutboxState = {
  userId: null,
  entries: [],
  photos: Table.EMPTY,
};

/** Changes the status of entries in memory only; see `OutboxStatus`. */
export const entryStatusChanged = createAction<{
  ids: readonly string[];
  status: Exclude<OutboxStatus, 'failed'>;
}>('outbox/entryStatusChanged');

function mergeEntries(
  entries: readonly OutboxEntry[],
  changes: Record<string, OutboxEntry | null>,
): OutboxEntry[] {
  return entries
    .filter(entry => changes[entry.id] === undefined)
    .concat(Object.values(changes).filter(entry => entry !== null))
    .sort((left, right) => left.sequence - right.sequence);
}

export function outboxReducer(
  state: OutboxState = initialState,
  action: Action,
): OutboxState {
  if (workStored.match(action)) {
    const { entries, photos = {} } = action.payload;
    return {
      ...state,
      entries: entries ? mergeEntries(state.entries, entries) : state.entries,
      photos: state.photos.update(new Map(Object.entries(photos))),
    };
  }
  if (entryStatusChanged.match(action) && action.payload.ids.length > 0) {
    const { status } = action.payload;
    const ids = new Set(action.payload.ids);
    const entries = state.entries.map(entry =>
      ids.has(entry.id) ? { ...entry, status } : entry,
    );
    return { ...state, entries };
  }
  if (workspaceSwitched.match(action)) {
    return { ...initialState, userId: action.payload };
  }
  return state;
}

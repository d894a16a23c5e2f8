import { createAction, type Action } from '@reduxjs/toolkit';
import type { Draft } from '../../types/outbox';
import { Table } from '../../utils/table';
import { workspaceSwitched, workStored } from '../actions';

export interface DraftsState {
  table: Table<Draft>;
  /** The draft that the next form with its `formKey` opens. */
  requestedId: string | null;
}

const initialState: DraftsState = { table: Table.EMPTY, requestedId: null };

export const draftRequested = createAction<string | null>('drafts/requested');

export function draftsReducer(
  state: DraftsState = initialState,
  action: Action,
): DraftsState {
  if (workStored.match(action) && action.payload.drafts) {
    const changes = new Map(Object.entries(action.payload.drafts));
    return { ...state, table: state.table.update(changes) };
  }
  if (draftRequested.match(action)) {
    return { ...state, requestedId: action.payload };
  }
  return workspaceSwitched.match(action) ? initialState : state;
}

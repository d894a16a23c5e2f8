import { createSelector } from '@reduxjs/toolkit';
import { compareIgnoringCase } from '../../utils/arrays';
import { createGroupedSelector, selectRecords } from '../replica/selectors';
import type { RootState } from '../rootReducer';

export const UNASSIGNED_KEY = 'unassigned';

export const selectActiveTechnicians = createSelector(
  (state: RootState) => selectRecords(state, 'user'),
  users =>
    users
      .filter(user => user.role === 'technician' && user.active)
      .sort((a, b) => compareIgnoringCase(a.name, b.name)),
);

/** Tickets that still need a technician's work, by assignee. */
export const selectUnresolvedTicketsByAssignee = createGroupedSelector(
  'ticket',
  ticket =>
    ticket.closedAt === null && ticket.status !== 'resolved'
      ? (ticket.assigneeId ?? UNASSIGNED_KEY)
      : null,
);

export const selectUnfinishedTasksByAssignee = createGroupedSelector(
  'scheduledTask',
  task => (task.endedAt === null ? (task.assigneeId ?? UNASSIGNED_KEY) : null),
);

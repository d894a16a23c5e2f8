import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  buildWorkload,
  getJobSiteId,
  isJobOverdue,
  listJobs,
  type Workload,
} from '../../rules/workload';
import type { User } from '../../types/records';
import { compareIgnoringCase } from '../../utils/arrays';
import {
  createGroupedSelector,
  NO_RECORDS,
  selectRecords,
} from '../replica/selectors';
import type { RootState } from '../rootReducer';
import { selectSiteTimeZone, selectSiteToday } from '../sites/selectors';
import { selectNow } from '../syncStatus/selectors';

export interface TechnicianWorkload {
  technician: User;
  workload: Workload;
}

const UNASSIGNED_KEY = 'unassigned';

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

// An assignee's groups keep their identity until they change, so one change rebuilds one workload.
const getWorkload = weakMapMemoize(buildWorkload);

const selectWorkloadGetter = createSelector(
  [
    selectUnresolvedTicketsByAssignee,
    selectUnfinishedTasksByAssignee,
    (state: RootState) => selectSiteToday(state, null),
    (state: RootState) => selectSiteTimeZone(state, null),
  ],
  (tickets, tasks, today, timeZone) => (key: string) =>
    getWorkload(
      tickets.get(key) ?? NO_RECORDS,
      tasks.get(key) ?? NO_RECORDS,
      today,
      timeZone,
    ),
  { memoize: lruMemoize },
);

/** A null `assigneeId` selects the unassigned work. */
export function selectWorkload(
  state: RootState,
  assigneeId: string | null,
): Workload {
  return selectWorkloadGetter(state)(assigneeId ?? UNASSIGNED_KEY);
}

/** Every active technician, by name. */
export const selectTechnicianWorkloads = createSelector(
  [selectActiveTechnicians, selectWorkloadGetter],
  (technicians, getAssigneeWorkload): TechnicianWorkload[] =>
    technicians.map(technician => ({
      technician,
      workload: getAssigneeWorkload(technician.id),
    })),
  { memoize: lruMemoize },
);

export function selectOverdueJobCount(
  state: RootState,
  workload: Workload,
): number {
  const nowMs = selectNow(state);
  return listJobs(workload).filter(job =>
    isJobOverdue(job, nowMs, selectSiteToday(state, getJobSiteId(job))),
  ).length;
}

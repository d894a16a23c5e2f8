import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildAgenda } from '../../rules/agenda';
import { isTicketOverdue } from '../../rules/tickets';
import type { TicketStatus } from '../../types/records';
import { selectRecords } from '../replica/selectors';
import type { RootState } from '../rootReducer';
import { selectSites } from '../sites/selectors';
import { selectNow } from '../syncStatus/selectors';
import { selectActiveTemplates, selectTaskViews } from '../tasks/selectors';
import { selectViewerTickets } from '../tickets/selectors';

export type SetupStepName = 'site' | 'technician' | 'checklist' | 'monitoring';

const KEEP_LAST_RESULT = { memoize: lruMemoize };

export const selectTicketCounts = createSelector(
  [selectViewerTickets, selectNow],
  (tickets, nowMs) => {
    const countsByStatus: Partial<Record<TicketStatus, number>> = {};
    let overdueCount = 0;
    for (const ticket of tickets) {
      countsByStatus[ticket.status] = (countsByStatus[ticket.status] ?? 0) + 1;
      overdueCount += isTicketOverdue(ticket, nowMs) ? 1 : 0;
    }
    return { countsByStatus, overdueCount };
  },
  KEEP_LAST_RESULT,
);

export const selectAgenda = createSelector(
  [selectViewerTickets, selectTaskViews, selectNow],
  buildAgenda,
  KEEP_LAST_RESULT,
);

/** True for each set-up step that is complete. */
export const selectSetupProgress = createSelector(
  [
    selectSites,
    (state: RootState) => selectRecords(state, 'user'),
    selectActiveTemplates,
    (state: RootState) => selectRecords(state, 'organisation'),
  ],
  (
    sites,
    users,
    templates,
    [organisation],
  ): Record<SetupStepName, boolean> => ({
    site: sites.length > 0,
    technician: users.some(user => user.role === 'technician'),
    checklist: templates.length > 0,
    monitoring: organisation?.hasApiKey ?? false,
  }),
  KEEP_LAST_RESULT,
);

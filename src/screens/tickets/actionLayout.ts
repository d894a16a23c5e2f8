import {
  listTicketActions,
  type TicketAction,
  type TicketFacts,
} from '../../rules/ticketTransitions';
import type { Role, TicketStatus } from '../../types/records';

/** The candidates for the action bar; the last available one is its primary button. */
const BAR_ACTIONS: Record<
  Role,
  Partial<Record<TicketStatus, TicketAction[]>>
> = {
  supervisor: {
    open: ['comment', 'assign'],
    assigned: ['comment', 'assign'],
    in_progress: ['close', 'resolve'],
    resolved: ['reopen', 'close'],
  },
  technician: {
    open: ['comment'],
    assigned: ['comment', 'start'],
    in_progress: ['comment', 'resolve'],
    resolved: ['reopen', 'comment'],
  },
};

/** Divides the offered actions between the action bar and the menu. */
export function getActionLayout(facts: TicketFacts): {
  barActions: TicketAction[];
  menuActions: TicketAction[];
} {
  const offeredActions = listTicketActions(facts);
  const candidates = BAR_ACTIONS[facts.actorRole][facts.status] ?? [];
  return {
    barActions: candidates.filter(action => offeredActions.includes(action)),
    menuActions: offeredActions.filter(action => !candidates.includes(action)),
  };
}

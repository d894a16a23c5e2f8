import type { Ticket } from '../types/records';
import type { ScheduledTask } from '../types/tasks';
import { compareTimestamps } from '../utils/arrays';
import { compareSeverities } from './severity';
import { isTicketOverdue } from './tickets';

type OpenTasks = Record<
  'overdue' | 'today' | 'upcoming',
  readonly ScheduledTask[]
>;

export type AgendaItem =
  { kind: 'ticket'; record: Ticket } | { kind: 'task'; record: ScheduledTask };

/** A technician's remaining work. `tickets` and `tasks` may include `upNext`. */
export interface Agenda {
  upNext: AgendaItem | null;
  /** Unresolved, by severity and then by `dueAt`. */
  tickets: readonly Ticket[];
  /** Overdue, then due today. */
  tasks: readonly ScheduledTask[];
}

function compareUrgency(left: Ticket, right: Ticket): number {
  return (
    compareSeverities(left.severity, right.severity) ||
    compareTimestamps(left.dueAt, right.dueAt)
  );
}

/** Tickets precede tasks, except that a task that is due precedes a minor ticket that is not. */
export function buildAgenda(
  openTickets: readonly Ticket[],
  { overdue, today, upcoming }: OpenTasks,
  nowMs: number,
): Agenda {
  const tickets = openTickets
    .filter(ticket => ticket.status !== 'resolved')
    .sort(compareUrgency);
  const tasks = [...overdue, ...today];
  const [ticket] = tickets;
  const task = tasks[0] ?? upcoming[0];

  if (
    ticket &&
    (ticket.severity !== 'minor' ||
      isTicketOverdue(ticket, nowMs) ||
      tasks.length === 0)
  ) {
    return { upNext: { kind: 'ticket', record: ticket }, tickets, tasks };
  }
  return {
    upNext: task ? { kind: 'task', record: task } : null,
    tickets,
    tasks,
  };
}

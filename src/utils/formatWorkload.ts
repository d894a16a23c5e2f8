import { formatCount } from './formatText';

/** "6 tickets · 11 tasks". */
export function formatWorkload({
  ticketCount,
  taskCount,
}: {
  ticketCount: number;
  taskCount: number;
}): string {
  return `${formatCount(ticketCount, 'ticket')} · ${formatCount(taskCount, 'task')}`;
}

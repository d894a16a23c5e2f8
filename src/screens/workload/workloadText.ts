import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate } from '../../rules/calendar';
import { WORKLOAD_DAY_COUNT, type Workload } from '../../rules/workload';
import { formatCount } from '../../utils/formatText';

/** "11–17 January", or "28 Jan – 3 Feb". */
export function formatWeek(today: string): string {
  const firstDay = parseISO(today);
  const lastDay = parseISO(addDaysToDate(today, WORKLOAD_DAY_COUNT - 1));
  return isSameMonth(firstDay, lastDay)
    ? `${format(firstDay, 'd')}–${format(lastDay, 'd MMMM')}`
    : `${format(firstDay, 'd MMM')} – ${format(lastDay, 'd MMM')}`;
}

export function formatWeekdayInitial(date: string): string {
  return format(parseISO(date), 'EEEEE');
}

/** "5 tickets and 1 task have no technician"; null if all work is assigned. */
export function formatUnassignedWork({
  ticketCount,
  taskCount,
}: Pick<Workload, 'ticketCount' | 'taskCount'>): string | null {
  const counts = [
    ticketCount > 0 && formatCount(ticketCount, 'ticket'),
    taskCount > 0 && formatCount(taskCount, 'task'),
  ].filter(Boolean);
  const verb = ticketCount + taskCount === 1 ? 'has' : 'have';
  return counts.length === 0
    ? null
    : `${counts.join(' and ')} ${verb} no technician`;
}

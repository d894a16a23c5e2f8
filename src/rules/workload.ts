import type { Ticket } from '../types/records';
import type { ScheduledTask } from '../types/tasks';
import { compareStrings } from '../utils/arrays';
import { addDaysToDate, countDaysBetween, getDateInZone } from './calendar';
import { compareTickets, isTicketOverdue } from './tickets';

export const WORKLOAD_DAY_COUNT = 7;
/** More jobs than this on one day overload a technician. */
const MAX_DAILY_JOB_COUNT = 5;

export type Job =
  | { kind: 'ticket'; id: string; ticket: Ticket }
  | { kind: 'task'; id: string; task: ScheduledTask };

export interface WorkloadDay {
  date: string;
  /** Tickets, then tasks, each by due time. */
  jobs: Job[];
}

export interface Workload {
  /** Starts today. Overdue jobs count towards today. */
  days: WorkloadDay[];
  ticketCount: number;
  taskCount: number;
  isOverloaded: boolean;
}

export function isDayOverloaded({ jobs }: WorkloadDay): boolean {
  return jobs.length > MAX_DAILY_JOB_COUNT;
}

export function isJobOverdue(
  job: Job,
  nowMs: number,
  siteToday: string,
): boolean {
  return job.kind === 'ticket'
    ? isTicketOverdue(job.ticket, nowMs)
    : job.task.dueOn < siteToday;
}

export function getJobSiteId(job: Job): string {
  return job.kind === 'ticket' ? job.ticket.siteId : job.task.siteId;
}

export function listJobs({ days }: Workload): Job[] {
  return days.flatMap(day => day.jobs);
}

/** Distributes unfinished work over the days from `today`, and omits what is due later. */
export function buildWorkload(
  tickets: readonly Ticket[],
  tasks: readonly ScheduledTask[],
  today: string,
  timeZone: string,
): Workload {
  const days = Array.from(
    { length: WORKLOAD_DAY_COUNT },
    (_, index): WorkloadDay => ({
      date: addDaysToDate(today, index),
      jobs: [],
    }),
  );

  function addJob(job: Job, dueOn: string): void {
    days[Math.max(0, countDaysBetween(today, dueOn))]?.jobs.push(job);
  }

  for (const ticket of [...tickets].sort(compareTickets)) {
    addJob(
      { kind: 'ticket', id: ticket.id, ticket },
      getDateInZone(Date.parse(ticket.dueAt), timeZone),
    );
  }
  for (const task of [...tasks].sort(
    (left, right) =>
      compareStrings(left.dueOn, right.dueOn) ||
      compareStrings(left.id, right.id),
  )) {
    addJob({ kind: 'task', id: task.id, task }, task.dueOn);
  }

  const jobs = days.flatMap(day => day.jobs);
  const ticketCount = jobs.filter(job => job.kind === 'ticket').length;
  return {
    days,
    ticketCount,
    taskCount: jobs.length - ticketCount,
    isOverloaded: days.some(isDayOverloaded),
  };
}

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { STARTER_TEMPLATES } from '../../rules/starterTemplates';
import { getTaskState, isTaskFinal } from '../../rules/tasks';
import type { ScheduledTask, TaskState, TaskView } from '../../types/tasks';
import {
  compareIgnoringCase,
  compareStrings,
  compareTimestamps,
} from '../../utils/arrays';
import { createSortedSelector, selectRecords } from '../replica/selectors';
import type { RootState } from '../rootReducer';
import { selectCurrentUser } from '../session/selectors';
import { selectSiteToday, selectSiteTodayGetter } from '../sites/selectors';

/** `done` includes cancelled tasks. */
export type TaskViews = Record<TaskView | 'missed', readonly ScheduledTask[]>;

export function compareDueDates(
  left: ScheduledTask,
  right: ScheduledTask,
): number {
  return compareStrings(left.dueOn, right.dueOn);
}

function compareEndTimes(left: ScheduledTask, right: ScheduledTask): number {
  return compareTimestamps(
    left.submittedAt ?? left.endedAt ?? left.createdAt,
    right.submittedAt ?? right.endedAt ?? right.createdAt,
  );
}

/** Tasks that can still be done, by due date; then final ones, latest first. */
function compareTasks(left: ScheduledTask, right: ScheduledTask): number {
  const isLeftFinal = isTaskFinal(left);
  if (isLeftFinal !== isTaskFinal(right)) {
    return isLeftFinal ? 1 : -1;
  }
  return isLeftFinal
    ? compareEndTimes(right, left)
    : compareDueDates(left, right);
}

const selectTasks = createSortedSelector('scheduledTask', compareTasks);

/** The viewer's tasks; a technician's own. Open ones by due date, ended ones latest first. */
export const selectTaskViews = createSelector(
  [selectTasks, selectCurrentUser, selectSiteTodayGetter],
  (tasks, user, getSiteToday): TaskViews => {
    const views: Record<keyof TaskViews, ScheduledTask[]> = {
      overdue: [],
      today: [],
      upcoming: [],
      missed: [],
      done: [],
    };
    for (const task of tasks) {
      const isOwn =
        task.assigneeId === user?.id || task.submittedBy === user?.id;
      if (isOwn || user?.role === 'supervisor') {
        const state = getTaskState(task, getSiteToday(task.siteId));
        views[state === 'cancelled' ? 'done' : state].push(task);
      }
    }
    views.missed.reverse();
    return views;
  },
  { memoize: lruMemoize },
);

export function selectTaskState(
  state: RootState,
  task: ScheduledTask,
): TaskState {
  return getTaskState(task, selectSiteToday(state, task.siteId));
}

/** The templates that can be scheduled, sorted by name. */
export const selectActiveTemplates = createSelector(
  (state: RootState) => selectRecords(state, 'checklistTemplate'),
  templates =>
    templates
      .filter(template => template.archivedAt === null)
      .sort((left, right) => compareIgnoringCase(left.name, right.name)),
);

/** A template has no type, so it is inferred from its tasks and from the starter of its name. */
export const selectAuditTemplateIds = createSelector(
  [selectActiveTemplates, selectTasks],
  (templates, tasks): ReadonlySet<string> => {
    const auditStarterNames = STARTER_TEMPLATES.filter(
      starter => starter.taskType === 'audit',
    ).map(starter => starter.name);
    return new Set([
      ...tasks
        .filter(task => task.type === 'audit')
        .map(task => task.templateId),
      ...templates
        .filter(({ name }) => auditStarterNames.includes(name))
        .map(({ id }) => id),
    ]);
  },
);

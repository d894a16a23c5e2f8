import type { MutationDescription } from '../../types/outbox';
import type { ScheduledTask } from '../../types/tasks';
import { getDistanceM } from '../distance';
import { canStartTask, isTaskFinal } from '../tasks';
import { checklistTemplateMutations } from './checklistTemplates';
import {
  describeSite,
  putRecord,
  putRecordIfAbsent,
  type EntityMutationDefinitions,
  type RecordReader,
} from './definition';
import { buildScheduledTask, UNSTARTED_FIELDS } from './taskRecords';
import {
  getPendingSuccessor,
  listAnswerPhotoIds,
  reduceSubmission,
} from './taskSubmissions';

function describeTask(
  verb: string,
  task: Pick<ScheduledTask, 'siteId' | 'templateId'> | undefined,
  records: RecordReader,
): MutationDescription {
  const template = records.get('checklistTemplate', task?.templateId);
  return {
    title: template ? `${verb} task: ${template.name}` : `${verb} task`,
    subtitle: describeSite(records, task?.siteId),
  };
}

function createDescriber(verb: string) {
  return ({ id }: { id: string }, records: RecordReader) =>
    describeTask(verb, records.get('scheduledTask', id), records);
}

export const taskMutations: EntityMutationDefinitions<
  'checklistTemplate' | 'scheduledTask'
> = {
  ...checklistTemplateMutations,

  'scheduledTask.create': {
    reduce({ assigneeId = null, repeatDays = 0, ...payload }, { records, at }) {
      const plan = { ...payload, assigneeId, repeatDays, seriesId: payload.id };
      return records.get('site', payload.siteId)
        ? putRecordIfAbsent(
            records,
            'scheduledTask',
            buildScheduledTask(plan, at),
          )
        : [];
    },
    describe: (payload, records) => describeTask('Schedule', payload, records),
    getDependencyIds: ({ siteId, templateId }) => [siteId, templateId],
  },

  'scheduledTask.update': {
    reduce(payload, { records }) {
      const task = records.get('scheduledTask', payload.id);
      if (!task || isTaskFinal(task)) {
        return [];
      }
      const {
        assigneeId = task.assigneeId,
        dueOn = task.dueOn,
        repeatDays = task.repeatDays,
      } = payload;
      const isReset =
        task.status === 'missed'
          ? dueOn !== task.dueOn
          : assigneeId !== task.assigneeId;
      return putRecord('scheduledTask', {
        ...task,
        ...(isReset && UNSTARTED_FIELDS),
        assigneeId,
        dueOn,
        repeatDays,
        // In the old series, an earlier `dueOn` could derive a successor id that exists.
        seriesId: dueOn < task.dueOn ? task.id : task.seriesId,
      });
    },
    describe: (payload, records) =>
      createDescriber(
        payload.assigneeId === undefined ? 'Reschedule' : 'Assign',
      )(payload, records),
  },

  'scheduledTask.cancel': {
    reduce({ id }, { records, at }) {
      const task = records.get('scheduledTask', id);
      return task?.endedAt === null
        ? putRecord('scheduledTask', {
            ...task,
            status: 'cancelled',
            endedAt: at,
          })
        : [];
    },
    describe: createDescriber('Cancel'),
  },

  'scheduledTask.start': {
    reduce(payload, { mutation: { location }, records, userId, at }) {
      const task = records.get('scheduledTask', payload.id);
      const site = records.get('site', task?.siteId);
      const user = records.get('user', userId);
      if (!task || !site || !user || !location) {
        return [];
      }
      if (task.status === 'in_progress' || !canStartTask(task, user)) {
        return [];
      }
      return putRecord('scheduledTask', {
        ...task,
        status: 'in_progress',
        endedAt: null,
        templateVersionId: payload.templateVersionId ?? null,
        startedBy: userId,
        startedAt: at,
        startLat: location.lat,
        startLng: location.lng,
        startDistanceM: getDistanceM(location, site),
      });
    },
    describe: createDescriber('Start'),
    getDependencyIds: ({ templateVersionId }) => [templateVersionId],
  },

  'scheduledTask.submit': {
    reduce: reduceSubmission,
    describe: createDescriber('Submit'),
    getDependencyIds: ({ audit }) =>
      audit?.assets.map(check => check.assetId) ?? [],
    completePayload: (payload, records) => ({
      ...payload,
      successor: getPendingSuccessor(records.get('scheduledTask', payload.id)),
    }),
    getCreatedIds: ({ successor }) => (successor ? [successor.id] : []),
    getPhotoIds: listAnswerPhotoIds,
  },
};

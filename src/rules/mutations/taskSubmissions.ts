import type { PayloadOf } from '../../types/mutations';
import type { RecordChange } from '../../types/records';
import type {
  AuditInput,
  ScheduledTask,
  SubmittedAudit,
  TaskSubmission,
} from '../../types/tasks';
import { compareTimestamps } from '../../utils/arrays';
import { getDistanceM } from '../distance';
import { getNextOccurrence, isTaskFinal } from '../tasks';
import {
  putRecord,
  putRecordIfAbsent,
  type RecordReader,
  type ReducerContext,
} from './definition';
import { buildScheduledTask } from './taskRecords';

type SubmitPayload = PayloadOf<'scheduledTask.submit'>;

export function listAnswerPhotoIds({ answers }: SubmitPayload): string[] {
  return Object.values(answers).flatMap(({ photoIds = [] }) => photoIds);
}

/** The occurrence that submitting `task` creates. A missed task already has its successor. */
export function getPendingSuccessor(task: ScheduledTask | undefined) {
  return task && !isTaskFinal(task) && task.successorId === null
    ? getNextOccurrence(task)
    : null;
}

function buildSubmittedAudit(
  audit: AuditInput,
  records: RecordReader,
): SubmittedAudit {
  return {
    fuelLevelPct: audit.fuelLevelPct ?? null,
    hourMeter: audit.hourMeter ?? null,
    missingAssetTicketId: null,
    assets: audit.assets.flatMap(check => {
      const asset = records.get('asset', check.assetId);
      if (!asset) {
        return [];
      }
      const { type, make, serial } = asset;
      return { ...check, type, make, serial, duplicateSiteCode: null };
    }),
  };
}

function stampAuditedAssets(
  { audit, siteId, submittedAt }: TaskSubmission,
  records: RecordReader,
): RecordChange[] {
  return (audit?.assets ?? []).flatMap(({ assetId, result }) => {
    const asset = records.get('asset', assetId);
    if (asset?.siteId !== siteId || result === 'missing') {
      return [];
    }
    const hasLaterAudit =
      asset.lastAuditedAt !== null &&
      compareTimestamps(asset.lastAuditedAt, submittedAt) > 0;
    return putRecord('asset', {
      ...asset,
      status: result === 'faulty' ? 'faulty' : asset.status,
      lastAuditedAt: hasLaterAudit ? asset.lastAuditedAt : submittedAt,
    });
  });
}

function completeTask(
  task: ScheduledTask,
  submission: TaskSubmission,
  { successor: predictedSuccessor = getPendingSuccessor(task) }: SubmitPayload,
  records: RecordReader,
): RecordChange[] {
  const { submittedAt } = submission;
  // If the plan has changed since, the server still accepts work on the payload's occurrence.
  const successor = task.successorId === null ? predictedSuccessor : null;
  const values = Object.entries(submission.answers).map(
    ([itemId, { value }]) => [itemId, value],
  );
  return [
    ...putRecord('scheduledTask', {
      ...task,
      status: 'done',
      endedAt: submittedAt,
      submittedBy: submission.userId,
      submittedAt,
      answers: Object.fromEntries(values),
      photoIds: submission.photoIds,
      successorId: successor?.id ?? task.successorId,
    }),
    ...(successor
      ? putRecordIfAbsent(
          records,
          'scheduledTask',
          buildScheduledTask({ ...task, ...successor }, submittedAt),
        )
      : []),
  ];
}

export function reduceSubmission(
  payload: SubmitPayload,
  { mutation, records, userId, at }: ReducerContext,
): RecordChange[] {
  const { location } = mutation;
  const task = records.get('scheduledTask', payload.id);
  const site = records.get('site', task?.siteId);
  const template = records.get('checklistTemplate', task?.templateId);
  const isApplied = records.get('taskSubmission', mutation.id) !== undefined;
  if (!task || !site || !template || !location || isApplied) {
    return [];
  }
  const answers = Object.entries(payload.answers).map(
    ([itemId, { value = null, comment, photoIds = [] }]) => [
      itemId,
      { value, comment: comment ?? '', photoIds },
    ],
  );
  // Only the server has the start of a user other than `startedBy`.
  const start = task.startedBy === userId ? task : undefined;
  const submission: TaskSubmission = {
    id: mutation.id,
    siteId: site.id,
    taskId: task.id,
    userId,
    templateVersionId: task.templateVersionId ?? template.versionId,
    answers: Object.fromEntries(answers),
    photoIds: listAnswerPhotoIds(payload),
    audit: payload.audit ? buildSubmittedAudit(payload.audit, records) : null,
    startedAt: start?.startedAt ?? null,
    startLat: start?.startLat ?? null,
    startLng: start?.startLng ?? null,
    startDistanceM: start?.startDistanceM ?? null,
    submittedAt: at,
    lat: location.lat,
    lng: location.lng,
    distanceM: getDistanceM(location, site),
    isLocationMocked: location.isMocked ?? false,
  };
  return [
    ...putRecord('taskSubmission', submission),
    ...stampAuditedAssets(submission, records),
    ...(isTaskFinal(task)
      ? []
      : completeTask(task, submission, payload, records)),
  ];
}

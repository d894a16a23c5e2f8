import type { components } from '../api/schema';
import type { EntityRecord } from './records';

type Schemas = components['schemas'];

export type ChecklistTemplate = EntityRecord<'checklistTemplate'>;
export type ChecklistVersion = EntityRecord<'checklistVersion'>;
export type ScheduledTask = EntityRecord<'scheduledTask'>;
export type TaskSubmission = EntityRecord<'taskSubmission'>;

export type ChecklistItem = Schemas['ChecklistItem'];
export type ChecklistItemInput = Schemas['ChecklistItemInput'];
export type ChecklistItemKind = ChecklistItem['kind'];
export type ChecklistAnswerInput = Schemas['ChecklistAnswerInput'];

export type AuditInput = Schemas['AuditInput'];
export type AuditedAsset = Schemas['AuditedAsset'];
export type AuditResult = AuditedAsset['result'];
export type SubmittedAudit = Schemas['SubmittedAudit'];

export type TaskType = ScheduledTask['type'];

/** A task's `status` combined with its due date. */
export type TaskState =
  'upcoming' | 'today' | 'overdue' | 'missed' | 'done' | 'cancelled';

export type TaskView = 'overdue' | 'today' | 'upcoming' | 'done';

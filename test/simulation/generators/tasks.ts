import { addDaysToDate } from '../../../src/rules/calendar';
import { canStartTask, isTaskFinal } from '../../../src/rules/tasks';
import type { AuditInput } from '../../../src/types/tasks';
import {
  buildItems,
  restrictToSupervisors,
  toTarget,
  type GeneratorContext,
  type Generators,
} from './context';

function pickTemplate(context: GeneratorContext) {
  return context.pickRecord(
    'checklistTemplate',
    template => template.archivedAt === null,
  );
}

function pickUnfinishedTask(context: GeneratorContext) {
  return context.pickRecord('scheduledTask', task => !isTaskFinal(task));
}

function pickDueDate({ random }: GeneratorContext): string {
  return addDaysToDate(
    new Date().toISOString().slice(0, 10),
    random.getInteger(-2, 5),
  );
}

function generateAudit(
  context: GeneratorContext,
  siteId: string,
  hasTank: boolean,
): AuditInput {
  const { random } = context;
  return {
    fuelLevelPct: hasTank ? random.getInteger(0, 100) : null,
    hourMeter: hasTank ? random.getInteger(100, 200) : null,
    assets: context
      .listRecords('asset', asset => asset.siteId === siteId)
      .map(asset => ({
        assetId: asset.id,
        result: random.pickItem(['verified', 'faulty', 'missing']),
      })),
  };
}

export const taskGenerators: Generators<'checklistTemplate' | 'scheduledTask'> =
  {
    'checklistTemplate.create': restrictToSupervisors(context => ({
      id: context.random.createId(),
      name: context.createText(),
      items: buildItems(context.createText()),
    })),

    'checklistTemplate.update': restrictToSupervisors(context => {
      const template = pickTemplate(context);
      return (
        template && {
          id: template.id,
          name: context.createText(),
          items: buildItems(context.createText()),
        }
      );
    }),

    'checklistTemplate.archive': restrictToSupervisors(context =>
      toTarget(pickTemplate(context)),
    ),

    'scheduledTask.create': restrictToSupervisors(context => {
      const site = context.pickRecord('site');
      const template = pickTemplate(context);
      return (
        site &&
        template && {
          id: context.random.createId(),
          siteId: site.id,
          templateId: template.id,
          type: context.random.pickItem(['pm', 'audit'] as const),
          assigneeId: context.pickTechnicianId(),
          dueOn: pickDueDate(context),
          repeatDays: context.random.pickItem([0, 1, 7]),
        }
      );
    }),

    'scheduledTask.update': restrictToSupervisors(context => {
      const task = pickUnfinishedTask(context);
      const change = context.random.pickItem([
        { assigneeId: context.pickTechnicianId() },
        {
          dueOn: pickDueDate(context),
          repeatDays: context.random.pickItem([0, 1, 7]),
        },
      ]);
      return task && { id: task.id, ...change };
    }),

    'scheduledTask.cancel': restrictToSupervisors(context =>
      toTarget(pickUnfinishedTask(context)),
    ),

    'scheduledTask.start'(context) {
      const task = context.pickRecord(
        'scheduledTask',
        item =>
          canStartTask(item, context.user) &&
          !context.runVersionIds.has(item.id),
      );
      const template =
        task && context.getRecord('checklistTemplate', task.templateId);
      return (
        task &&
        template && { id: task.id, templateVersionId: template.versionId }
      );
    },

    'scheduledTask.submit'(context) {
      const task = context.pickRecord('scheduledTask', ({ id }) =>
        context.runVersionIds.has(id),
      );
      const site = task && context.getRecord('site', task.siteId);
      const version =
        task &&
        context.getRecord(
          'checklistVersion',
          context.runVersionIds.get(task.id) ?? '',
        );
      if (!task || !site || !version) {
        return undefined;
      }
      const answers = version.items.map(item => [
        item.id,
        {
          value: context.createText(),
          photoIds: context.planOptionalPhotos('task', task.id),
        },
      ]);
      return {
        id: task.id,
        answers: Object.fromEntries(answers),
        audit:
          task.type === 'audit'
            ? generateAudit(context, site.id, site.tankCapacityL > 0)
            : undefined,
      };
    },
  };

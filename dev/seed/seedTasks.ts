import {
  STARTER_TEMPLATES,
  type StarterTemplate,
} from '../../src/rules/starterTemplates';
import type { PayloadOf } from '../../src/types/mutations';
import { buildMutation } from '../server/apiClient';
import { getRandomNumber, roundNumber } from '../simulator/random';
import {
  DAY_MS,
  MINUTE_MS,
  formatLocalDate,
  formatTimestamp,
  getLocalTime,
} from '../simulator/time';
import {
  buildId,
  buildVisit,
  getSite,
  uploadSitePhoto,
  type SeedContext,
  type SeedSite,
} from './context';
import { drawScene } from './photos';
import { getAssetId, listAssetTypes } from './seedAssets';
import { readGauges } from './seedFuel';
import { TASK_PLANS, TEMPLATE_USES, type TaskPlan } from './taskPlans';

type Submission = PayloadOf<'scheduledTask.submit'>;

const TASK_DURATION_MS = 40 * MINUTE_MS;
const PLANNED_AGO_MS = 45 * DAY_MS;

function getTemplate(name: string): StarterTemplate {
  const template = STARTER_TEMPLATES.find(candidate => candidate.name === name);
  if (!template) {
    throw new Error(`STARTER_TEMPLATES has no template with name="${name}"`);
  }
  return template;
}

function getTemplateId(name: string): string {
  return buildId('template', name);
}

function getTaskId(plan: TaskPlan): string {
  return buildId('task', plan.siteCode, plan.templateName, plan.dayOffset);
}

function buildFaultlessAnswer(
  item: StarterTemplate['items'][number],
  taskId: string,
  photoId: string,
): Submission['answers'][string] {
  switch (item.kind) {
    case 'bool':
      return { value: true };
    case 'number': {
      const [min, max] = [item.min ?? 0, item.max ?? 100];
      return {
        value: roundNumber(
          min + (max - min) * getRandomNumber(`${taskId} ${item.id}`, 0.3, 0.7),
          1,
        ),
      };
    }
    case 'text':
      return { value: 'Site left locked and tidy.' };
    case 'photo':
      return { photoIds: [photoId] };
  }
}

function buildAudit(
  site: SeedSite,
  plan: TaskPlan,
  time: number,
): Submission['audit'] {
  return {
    ...readGauges(site, time),
    assets: listAssetTypes(site).map(type => ({
      assetId: getAssetId(site.code, type),
      result: plan.assetResults?.[type] ?? 'verified',
    })),
  };
}

function startTask(
  site: SeedSite,
  plan: TaskPlan,
  time: number,
): Promise<string> {
  return site.technician.sendMutation(
    'scheduledTask.start',
    {
      id: getTaskId(plan),
      templateVersionId: getTemplateId(plan.templateName),
    },
    buildVisit(site, time),
  );
}

async function completeTask(
  site: SeedSite,
  plan: TaskPlan,
  seededAt: number,
): Promise<void> {
  const id = getTaskId(plan);
  const { items, taskType } = getTemplate(plan.templateName);
  const time = getLocalTime(
    seededAt,
    plan.dayOffset,
    getRandomNumber(`${id} hour`, 9, 16),
  );
  await startTask(site, plan, time - TASK_DURATION_MS);
  const file = await drawScene(TEMPLATE_USES[plan.templateName].scene);
  const photoId = await uploadSitePhoto(site, time, {
    ownerType: 'task',
    ownerId: id,
    file,
  });
  const answers = Object.fromEntries(
    items.map(item => [item.id, buildFaultlessAnswer(item, id, photoId)]),
  );
  await site.technician.sendMutation(
    'scheduledTask.submit',
    {
      id,
      answers: { ...answers, ...plan.findings },
      audit: taskType === 'audit' ? buildAudit(site, plan, time) : null,
    },
    buildVisit(site, time),
  );
}

async function seedTask(context: SeedContext, plan: TaskPlan): Promise<void> {
  const { seededAt } = context;
  const site = getSite(context, plan.siteCode);
  const id = getTaskId(plan);
  const dueTime = seededAt + plan.dayOffset * DAY_MS;
  await site.supervisor.sendMutation(
    'scheduledTask.create',
    {
      id,
      siteId: site.id,
      type: getTemplate(plan.templateName).taskType,
      templateId: getTemplateId(plan.templateName),
      assigneeId: plan.isUnassigned ? null : site.technician.user.id,
      dueOn: formatLocalDate(dueTime),
      repeatDays:
        plan.repeatDays ?? TEMPLATE_USES[plan.templateName].repeatDays,
    },
    { occurredAt: formatTimestamp(seededAt - PLANNED_AGO_MS) },
  );
  if (plan.progress === 'done') {
    await completeTask(site, plan, seededAt);
  } else if (plan.progress === 'started') {
    await startTask(site, plan, seededAt - TASK_DURATION_MS / 2);
  } else if (plan.progress === 'cancelled') {
    await site.supervisor.sendMutation('scheduledTask.cancel', { id });
  }
}

export async function seedTasks(context: SeedContext): Promise<void> {
  await context.admin.sendMutations(
    STARTER_TEMPLATES.map(({ name, items }) =>
      buildMutation('checklistTemplate.create', {
        id: getTemplateId(name),
        name,
        items,
      }),
    ),
  );
  for (const plan of TASK_PLANS) {
    await seedTask(context, plan);
  }
}

import {
  buildAsset,
  buildUser,
  NOW_ISO,
  SUPERVISOR,
  TECHNICIAN,
} from '../../../test/factories';
import { DEVICE_POSITION } from '../../../test/fakes/fakeLocation';
import { startTestApp } from '../../../test/startTestApp';
import {
  buildChecklistItem,
  buildTaskScenario,
} from '../../../test/taskFactories';
import { selectRecord, selectRecords } from '../../redux/replica/selectors';
import type { MutationInput } from '../../types/mutations';
import type { AuditInput } from '../../types/tasks';

async function applyOffline(
  options: Parameters<typeof startTestApp>[0],
  mutations: MutationInput[],
) {
  const app = await startTestApp(options);
  await app.setOnline(false);
  await app.runtime.getWorkspace().outbox.submit(mutations);
  return app.getState();
}

function buildSubmit(id: string, audit?: AuditInput): MutationInput {
  return {
    type: 'scheduledTask.submit',
    payload: { id, answers: {}, audit },
    location: DEVICE_POSITION,
  };
}

test('a late submission counts its successor from the due date', async () => {
  const { task, records } = buildTaskScenario(undefined, {
    dueOn: '2026-03-01',
    repeatDays: 30,
  });

  const state = await applyOffline({ user: TECHNICIAN, records }, [
    buildSubmit(task.id),
  ]);

  const successorId = selectRecord(
    state,
    'scheduledTask',
    task.id,
  )?.successorId;
  expect(selectRecord(state, 'scheduledTask', successorId)).toMatchObject({
    dueOn: '2026-03-31',
    status: 'scheduled',
    submittedBy: null,
  });
});

test('submitting a missed task creates no second successor', async () => {
  const { task, records } = buildTaskScenario(undefined, {
    status: 'missed',
    endedAt: NOW_ISO,
    repeatDays: 30,
    successorId: 'existing-successor',
  });

  const state = await applyOffline({ user: TECHNICIAN, records }, [
    buildSubmit(task.id),
  ]);

  expect(selectRecords(state, 'scheduledTask')).toMatchObject([
    { status: 'done' },
  ]);
});

test('a submission to a cancelled task is stored and leaves it cancelled', async () => {
  const { task, records } = buildTaskScenario(undefined, {
    status: 'cancelled',
    endedAt: NOW_ISO,
  });

  const state = await applyOffline({ user: TECHNICIAN, records }, [
    buildSubmit(task.id),
  ]);

  expect(selectRecords(state, 'taskSubmission')).toHaveLength(1);
  expect(selectRecord(state, 'scheduledTask', task.id)?.status).toBe(
    'cancelled',
  );
});

test.each([
  ['verified', { status: 'in_service', lastAuditedAt: NOW_ISO }],
  ['faulty', { status: 'faulty', lastAuditedAt: NOW_ISO }],
  ['missing', { status: 'in_service', lastAuditedAt: null }],
] as const)('an asset audited as %s becomes %j', async (result, expected) => {
  const { site, task, records } = buildTaskScenario(undefined, {
    type: 'audit',
  });
  const asset = buildAsset({ siteId: site.id });

  const state = await applyOffline(
    { user: TECHNICIAN, records: { ...records, asset: [asset] } },
    [buildSubmit(task.id, { assets: [{ assetId: asset.id, result }] })],
  );

  expect(selectRecord(state, 'asset', asset.id)).toMatchObject(expected);
});

test('reassigning a started task clears its start', async () => {
  const otherTechnician = buildUser();
  const { task, records } = buildTaskScenario(undefined, {
    status: 'in_progress',
    startedBy: TECHNICIAN.id,
    startedAt: NOW_ISO,
  });

  const state = await applyOffline(
    { records: { ...records, user: [otherTechnician] } },
    [
      {
        type: 'scheduledTask.update',
        payload: { id: task.id, assigneeId: otherTechnician.id },
      },
    ],
  );

  expect(selectRecord(state, 'scheduledTask', task.id)).toMatchObject({
    status: 'scheduled',
    startedBy: null,
  });
});

test('an earlier due date begins a new series', async () => {
  const { task, records } = buildTaskScenario(undefined, {
    dueOn: '2026-04-01',
    seriesId: 'old-series',
  });

  const state = await applyOffline({ records }, [
    {
      type: 'scheduledTask.update',
      payload: { id: task.id, dueOn: '2026-03-02' },
    },
  ]);

  expect(selectRecord(state, 'scheduledTask', task.id)?.seriesId).toBe(task.id);
});

test("a supervisor's start does not replace the technician's", async () => {
  const { task, records } = buildTaskScenario(undefined, {
    status: 'in_progress',
    startedBy: TECHNICIAN.id,
  });

  const state = await applyOffline({ user: SUPERVISOR, records }, [
    {
      type: 'scheduledTask.start',
      payload: { id: task.id },
      location: DEVICE_POSITION,
    },
  ]);

  expect(selectRecord(state, 'scheduledTask', task.id)?.startedBy).toBe(
    TECHNICIAN.id,
  );
});

test("editing a template's items keeps its earlier version", async () => {
  const { template, records } = buildTaskScenario([
    buildChecklistItem({ label: 'Old item' }),
  ]);
  const items = [buildChecklistItem({ label: 'New item' })];

  const state = await applyOffline({ records }, [
    { type: 'checklistTemplate.update', payload: { id: template.id, items } },
  ]);

  const versionId = selectRecord(
    state,
    'checklistTemplate',
    template.id,
  )?.versionId;
  expect(selectRecord(state, 'checklistVersion', versionId)).toMatchObject({
    version: 2,
    items: [{ label: 'New item' }],
  });
  expect(
    selectRecord(state, 'checklistVersion', template.versionId)?.items,
  ).toMatchObject([{ label: 'Old item' }]);
});

test('renaming a template adds no version', async () => {
  const { template, records } = buildTaskScenario();

  const state = await applyOffline({ records }, [
    {
      type: 'checklistTemplate.update',
      payload: { id: template.id, name: 'Monthly service' },
    },
  ]);

  expect(selectRecord(state, 'checklistTemplate', template.id)).toMatchObject({
    name: 'Monthly service',
    version: 1,
  });
});

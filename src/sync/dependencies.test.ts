import { TECHNICIAN, buildAsset, buildSite } from '../../test/factories';
import { DEVICE_POSITION } from '../../test/fakes/fakeLocation';
import { startSyncScenario } from '../../test/syncScenario';
import { buildTaskScenario } from '../../test/taskFactories';
import { selectRecords } from '../redux/replica/selectors';
import { createId } from '../utils/ids';

const SERVER_ERROR = { statusCode: 500, message: 'Internal error' };

async function submitRepeatingTaskOffline() {
  const { task, records } = buildTaskScenario([], { repeatDays: 1 });
  const app = await startSyncScenario({ user: TECHNICIAN, records });
  app.api.failRequests('/sync', 503, 10);
  await app.submit({
    type: 'scheduledTask.submit',
    payload: { id: task.id, answers: {} },
    location: DEVICE_POSITION,
  });
  return { app, task };
}

test('a start waits for the checklist version that it names', async () => {
  const { task, template, records } = buildTaskScenario();
  const app = await startSyncScenario({ records });
  app.api.refuseMutations('checklistTemplate.update', SERVER_ERROR);
  const templateVersionId = await app.submit({
    type: 'checklistTemplate.update',
    payload: { id: template.id, items: template.items },
  });

  await app.submit({
    type: 'scheduledTask.start',
    payload: { id: task.id, templateVersionId },
    location: DEVICE_POSITION,
  });

  expect(app.listAppliedTypes()).toEqual([]);
});

test('a ticket waits for the move of the asset that it names', async () => {
  const asset = buildAsset({ siteId: buildSite().id });
  const app = await startSyncScenario({ records: { asset: [asset] } });
  const siteId = app.site.id;
  app.api.refuseMutations('asset.update', SERVER_ERROR);
  await app.submit({ type: 'asset.update', payload: { id: asset.id, siteId } });

  await app.submit({
    type: 'ticket.create',
    payload: {
      id: createId(),
      siteId,
      assetId: asset.id,
      title: 'Noisy',
      severity: 'minor',
    },
  });

  expect(app.listAppliedTypes()).toEqual([]);
});

test('a submit names the next occurrence that the phone shows', async () => {
  const { app, task } = await submitRepeatingTaskOffline();

  expect(app.getQueueItems()[0].mutation.payload.successor).toEqual({
    id: app.getRecord('scheduledTask', task.id).successorId,
    dueOn: '2026-03-03',
  });
});

test('the next occurrence of an unsent submit survives a change of plan', async () => {
  const { app, task } = await submitRepeatingTaskOffline();

  app.api.put('scheduledTask', { ...task, repeatDays: 7 });
  await app.sync();

  const tasks = selectRecords(app.getState(), 'scheduledTask');
  expect(tasks.map(({ dueOn }) => dueOn).sort()).toEqual([
    '2026-03-02',
    '2026-03-03',
  ]);
});

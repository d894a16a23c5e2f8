import { NOW_ISO, TECHNICIAN } from '../../../test/factories';
import { startTestApp, type SeedRecords } from '../../../test/startTestApp';
import {
  buildChecklistItem,
  buildTaskScenario,
} from '../../../test/taskFactories';
import { createRecordReader } from '../../rules/tables';
import type { MutationInput } from '../../types/mutations';
import { listMutationFields } from './mutationFields';

async function listFields(input: MutationInput, records: SeedRecords = {}) {
  const app = await startTestApp({ records });
  const mutation = { ...input, id: 'mutation', occurredAt: NOW_ISO };
  return listMutationFields(
    mutation,
    createRecordReader(app.getState().replica.local),
  );
}

test('shows names in place of ids and enum values', async () => {
  const { site, records } = buildTaskScenario();

  const fields = await listFields(
    {
      type: 'ticket.create',
      payload: {
        id: 'ticket',
        siteId: site.id,
        title: 'Gate is open',
        description: '',
        severity: 'minor',
        assigneeId: TECHNICIAN.id,
      },
    },
    records,
  );

  expect(fields).toEqual([
    { label: 'Site', value: 'TWR-0142 · Ikeja North' },
    { label: 'Title', value: 'Gate is open' },
    { label: 'Severity', value: 'Minor' },
    { label: 'Assigned to', value: 'Musa Bello' },
  ]);
});

test('shows 0 and omits null', async () => {
  const fields = await listFields({
    type: 'powerReading.create',
    payload: {
      id: 'reading',
      siteId: 'deleted',
      fuelLevelPct: 0,
      batteryV: null,
    },
  });

  expect(fields).toEqual([
    { label: 'Site', value: 'Deleted site' },
    { label: 'Fuel level', value: '0%' },
  ]);
});

test('labels checklist answers with their items', async () => {
  const item = buildChecklistItem({
    label: 'Battery voltage',
    kind: 'number',
    unit: 'V',
  });
  const { task, records } = buildTaskScenario([item]);

  const fields = await listFields(
    {
      type: 'scheduledTask.submit',
      payload: {
        id: task.id,
        answers: { [item.id]: { value: 75, comment: 'Charger fault' } },
      },
    },
    records,
  );

  expect(fields).toEqual([
    { label: 'Battery voltage', value: '75\u00a0V\nCharger fault' },
  ]);
});

test('keeps answers readable after their task is gone', async () => {
  const fields = await listFields({
    type: 'scheduledTask.submit',
    payload: { id: 'deleted', answers: { item: { value: false } } },
  });

  expect(fields).toEqual([{ label: 'Answer 1', value: 'No' }]);
});

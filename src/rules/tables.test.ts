import {
  buildAlarm,
  buildAsset,
  buildSite,
  buildTicket,
  NOW_ISO,
  SUPERVISOR,
  TECHNICIAN,
} from '../../test/factories';
import { applyChanges, getTable, replayMutations } from './tables';

const site = buildSite();
const siteId = site.id;
const asset = buildAsset({ siteId });
const alarm = buildAlarm({ siteId });
const ticket = buildTicket({ siteId });
const base = applyChanges(
  {},
  Object.entries({ site, asset, alarm, ticket, user: SUPERVISOR }).map(
    ([entity, record]) => ({ entity, id: record.id, record }),
  ),
);
const transition = { id: ticket.id, baseUpdateId: ticket.id, text: 'Done' };

const PAYLOADS = {
  'site.update': { id: siteId, name: 'Renamed' },
  'site.delete': { id: siteId },
  'asset.create': { id: 'new', siteId, category: 'active', type: 'Radio' },
  'asset.update': { id: asset.id, status: 'faulty' },
  'asset.delete': { id: asset.id },
  'alarm.create': { id: 'new', siteId, severity: 'minor', code: 'DOOR' },
  'alarm.acknowledge': { id: alarm.id },
  'alarm.clear': { id: alarm.id },
  'ticket.create': { id: 'new', siteId, title: 'Gate', severity: 'critical' },
  'ticket.update': { id: ticket.id, title: 'Renamed' },
  'ticket.delete': { id: ticket.id },
  'ticket.comment': { id: ticket.id, text: 'On site' },
  'ticket.assign': { ...transition, assigneeId: TECHNICIAN.id },
  'ticket.start': transition,
  'ticket.resolve': transition,
  'ticket.close': transition,
  'ticket.reopen': transition,
  'ticket.cancel': transition,
  'user.update': { id: SUPERVISOR.id, name: 'Amina Bello' },
};

function replay(tables, type, fields = {}) {
  const mutation = {
    id: 'mutation',
    type,
    occurredAt: NOW_ISO,
    payload: PAYLOADS[type],
    ...fields,
  };
  return replayMutations(tables, [mutation], SUPERVISOR.id);
}

function listRecords(tables) {
  return Object.values(tables).flatMap(table => table.getValues());
}

describe.each(Object.keys(PAYLOADS))('%s', type => {
  test('has its effect only once', () => {
    const appliedOnce = replay(base, type);

    const appliedTwice = replay(appliedOnce, type);

    expect(listRecords(appliedOnce)).not.toEqual(listRecords(base));
    expect(listRecords(appliedTwice)).toEqual(listRecords(appliedOnce));
  });

  test('does nothing if its target is gone', () => {
    expect(listRecords(replay({}, type))).toEqual([]);
  });
});

test('a new critical ticket is due 4 hours after the corrected time', () => {
  const tables = replay(base, 'ticket.create', { clockOffsetMs: 3_600_000 });

  expect(getTable(tables, 'ticket').get('new')).toMatchObject({
    status: 'open',
    dueAt: '2026-03-02T15:00:00.000Z',
  });
});

test('a change of severity moves the due time', () => {
  const payload = { id: ticket.id, severity: 'critical' };

  const tables = replay(base, 'ticket.update', { payload });

  expect(getTable(tables, 'ticket').get(ticket.id).dueAt).toBe(
    '2026-03-02T14:00:00.000Z',
  );
});

test('a transition becomes the base of the next one', () => {
  const tables = replay(base, 'ticket.assign');

  expect(getTable(tables, 'ticket').get(ticket.id)).toMatchObject({
    status: 'assigned',
    assigneeId: TECHNICIAN.id,
    statusUpdateId: 'mutation',
  });
});

test('a transition that the server superseded is not applied again', () => {
  const superseded = applyChanges(replay(base, 'ticket.cancel'), [
    { entity: 'ticket', id: ticket.id, record: ticket },
  ]);

  const tables = replay(superseded, 'ticket.cancel');

  expect(getTable(tables, 'ticket').get(ticket.id).status).toBe('open');
});

test('a mutation whose reducer throws has no effect and is reported', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  const tables = replay(base, 'site.update', { occurredAt: 'invalid' });

  expect(listRecords(tables)).toEqual(listRecords(base));
  expect(logError).toHaveBeenCalledTimes(1);
  logError.mockRestore();
});

import {
  buildAlarm,
  buildSite,
  NOW_ISO,
  SUPERVISOR,
} from '../../../test/factories';
import { applyChanges, getTable, replayMutations } from '../tables';

const site = buildSite();

function repeatAlarm(alarm, severity = alarm.severity) {
  const tables = applyChanges({}, [
    { entity: 'site', id: site.id, record: site },
    { entity: 'alarm', id: alarm.id, record: alarm },
  ]);
  const mutation = {
    id: 'mutation',
    type: 'alarm.create',
    occurredAt: NOW_ISO,
    payload: { id: 'new', siteId: site.id, code: alarm.code, severity },
  };
  const result = replayMutations(tables, [mutation], SUPERVISOR.id);
  return getTable(result, 'alarm').getValues();
}

test('a repeat of an open alarm adds no alarm', () => {
  const alarm = buildAlarm({ siteId: site.id });

  expect(repeatAlarm(alarm)).toEqual([alarm]);
});

test('a more severe repeat raises the severity and drops the acknowledgement', () => {
  const alarm = buildAlarm({ siteId: site.id, acknowledgedBy: SUPERVISOR.id });

  expect(repeatAlarm(alarm, 'critical')).toMatchObject([
    { id: alarm.id, severity: 'critical', acknowledgedBy: null },
  ]);
});

test('a repeat of a cleared alarm adds an alarm', () => {
  const alarm = buildAlarm({ siteId: site.id, clearedAt: NOW_ISO });

  expect(repeatAlarm(alarm)).toHaveLength(2);
});

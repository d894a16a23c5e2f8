import type { PayloadOf } from '../../types/mutations';
import type { MutationDescription } from '../../types/outbox';
import type { Alarm, RecordChange } from '../../types/records';
import { findLatestAlarm, isAlarmOpen } from '../alarms';
import { compareSeverities } from '../severity';
import {
  describeSite,
  patchRecord,
  putRecord,
  type EntityMutationDefinitions,
  type RecordReader,
  type ReducerContext,
} from './definition';

function describeAlarm(
  verb: string,
  alarm: Pick<Alarm, 'siteId' | 'code'> | undefined,
  records: RecordReader,
): MutationDescription {
  return {
    title: alarm ? `${verb} alarm: ${alarm.code}` : `${verb} alarm`,
    subtitle: describeSite(records, alarm?.siteId),
  };
}

function reduceAlarmCreate(
  payload: PayloadOf<'alarm.create'>,
  { records, at }: ReducerContext,
): RecordChange[] {
  if (
    !records.get('site', payload.siteId) ||
    records.get('alarm', payload.id)
  ) {
    return [];
  }
  const alarm: Alarm = {
    ...payload,
    assetId: payload.assetId ?? null,
    message: payload.message ?? '',
    source: 'manual',
    occurrenceCount: 1,
    raisedAt: at,
    lastRaisedAt: at,
    clearedAt: null,
    acknowledgedBy: null,
    acknowledgedAt: null,
  };
  const previous = findLatestAlarm(records.list('alarm'), alarm);
  if (previous === undefined || !isAlarmOpen(previous)) {
    return putRecord('alarm', alarm);
  }
  // The server counts the repeat: an increment here would not be idempotent.
  return compareSeverities(alarm.severity, previous.severity) < 0
    ? putRecord('alarm', {
        ...previous,
        severity: alarm.severity,
        acknowledgedBy: null,
        acknowledgedAt: null,
      })
    : [];
}

export const alarmMutations: EntityMutationDefinitions<'alarm'> = {
  'alarm.create': {
    reduce: reduceAlarmCreate,
    describe: (payload, records) => describeAlarm('Raise', payload, records),
    getDependencyIds: ({ siteId, assetId }) => [siteId, assetId],
  },

  'alarm.acknowledge': {
    reduce: ({ id }, { records, userId, at }) =>
      records.get('alarm', id)?.acknowledgedBy
        ? []
        : patchRecord(records, 'alarm', id, {
            acknowledgedBy: userId,
            acknowledgedAt: at,
          }),
    describe: ({ id }, records) =>
      describeAlarm('Acknowledge', records.get('alarm', id), records),
  },

  'alarm.clear': {
    reduce: ({ id }, { records, at }) =>
      patchRecord(records, 'alarm', id, {
        clearedAt: records.get('alarm', id)?.clearedAt ?? at,
      }),
    describe: ({ id }, records) =>
      describeAlarm('Clear', records.get('alarm', id), records),
  },
};

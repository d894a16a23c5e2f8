import type { MutationDescription } from '../../types/outbox';
import type { Alarm } from '../../types/records';
import {
  describeSite,
  insertRecord,
  patchRecord,
  type EntityMutationDefinitions,
  type RecordReader,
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

export const alarmMutations: EntityMutationDefinitions<'alarm'> = {
  'alarm.create': {
    reduce: (payload, { records, at }) =>
      records.get('site', payload.siteId)
        ? insertRecord(records, 'alarm', {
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
          })
        : [],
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

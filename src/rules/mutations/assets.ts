import type { MutationDescription } from '../../types/outbox';
import type { Asset } from '../../types/records';
import {
  deleteRecord,
  describeSite,
  patchRecord,
  putRecordIfAbsent,
  type EntityMutationDefinitions,
  type RecordReader,
} from './definition';

function describeAsset(
  verb: string,
  asset: Pick<Asset, 'siteId' | 'type'> | undefined,
  records: RecordReader,
): MutationDescription {
  return {
    title: asset ? `${verb} asset: ${asset.type}` : `${verb} asset`,
    subtitle: describeSite(records, asset?.siteId),
  };
}

export const assetMutations: EntityMutationDefinitions<'asset'> = {
  'asset.create': {
    reduce: (payload, { records }) =>
      records.get('site', payload.siteId)
        ? putRecordIfAbsent(records, 'asset', {
            ...payload,
            serial: payload.serial ?? '',
            make: payload.make ?? '',
            installedOn: payload.installedOn ?? null,
            status: payload.status ?? 'in_service',
            lastAuditedAt: null,
          })
        : [],
    describe: (payload, records) => describeAsset('Add', payload, records),
    getDependencyIds: ({ siteId }) => [siteId],
  },

  'asset.update': {
    reduce: (payload, { records }) =>
      patchRecord(records, 'asset', payload.id, payload),
    describe: ({ id, siteId }, records) =>
      describeAsset(
        siteId ? 'Move' : 'Edit',
        records.get('asset', id),
        records,
      ),
    getDependencyIds: ({ siteId }) => [siteId],
  },

  'asset.delete': {
    reduce: ({ id }) => deleteRecord('asset', id),
    describe: ({ id }, records) =>
      describeAsset('Delete', records.get('asset', id), records),
  },
};

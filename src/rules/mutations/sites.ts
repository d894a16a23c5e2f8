import {
  deleteRecord,
  describeSite,
  patchRecord,
  putRecordIfAbsent,
  type EntityMutationDefinitions,
} from './definition';

export const siteMutations: EntityMutationDefinitions<'site'> = {
  'site.create': {
    reduce: (payload, { records, userId, at }) =>
      putRecordIfAbsent(records, 'site', {
        ...payload,
        orgId: records.get('user', userId)?.orgId ?? '',
        technicianId: payload.technicianId ?? null,
        tankCapacityL: payload.tankCapacityL ?? 0,
        burnRateLph: payload.burnRateLph ?? null,
        healthScore: 100,
        lastDataAt: null,
        createdAt: at,
      }),
    describe: ({ code, name }) => ({
      title: 'Add site',
      subtitle: `${code} · ${name}`,
    }),
  },

  'site.update': {
    reduce: (payload, { records }) =>
      patchRecord(records, 'site', payload.id, payload),
    describe: ({ id }, records) => ({
      title: 'Edit site',
      subtitle: describeSite(records, id),
    }),
  },

  'site.delete': {
    reduce: ({ id }, { records }) => [
      ...deleteRecord('site', id),
      ...(['alarm', 'asset', 'ticket'] as const).flatMap(entity =>
        records
          .list(entity)
          .filter(record => record.siteId === id)
          .flatMap(record => deleteRecord(entity, record.id)),
      ),
    ],
    describe: ({ id }, records) => ({
      title: 'Delete site',
      subtitle: describeSite(records, id),
    }),
  },
};

import { patchRecord, type EntityMutationDefinitions } from './definition';

export const accountMutations: EntityMutationDefinitions<
  'user' | 'notification'
> = {
  'user.update': {
    reduce: ({ id, name, mutedNotificationKinds }, { records }) =>
      patchRecord(records, 'user', id, { name, mutedNotificationKinds }),
    describe: payload => ({
      title: payload.mutedNotificationKinds
        ? 'Change notification settings'
        : 'Edit profile',
    }),
  },

  'notification.read': {
    reduce: ({ id }, { records, at }) =>
      patchRecord(records, 'notification', id, {
        readAt: records.get('notification', id)?.readAt ?? at,
      }),
    describe: () => ({ title: 'Mark notification as read' }),
    isBackground: true,
  },
};

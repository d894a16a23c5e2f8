import type { MutationDescription } from '../../types/outbox';
import type { RecordChange, Ticket, TicketUpdate } from '../../types/records';
import { getDueAt, UNASSIGNED_TICKET_NUMBER } from '../tickets';
import {
  TRANSITION_STATUSES,
  type TicketTransition,
} from '../ticketTransitions';
import {
  deleteRecord,
  describeSite,
  patchRecord,
  putRecord,
  putRecordIfAbsent,
  type EntityMutationDefinitions,
  type RecordReader,
  type ReducerContext,
} from './definition';

interface UpdatePayload {
  id: string;
  text?: string;
  photoIds?: string[];
  assigneeId?: string | null;
}

const UPDATE_KINDS: Record<TicketTransition, TicketUpdate['kind']> = {
  assign: 'assigned',
  start: 'started',
  resolve: 'resolved',
  close: 'closed',
  reopen: 'reopened',
  cancel: 'cancelled',
};

function insertUpdate(
  ticket: Ticket,
  payload: UpdatePayload,
  { mutation, records, userId, at }: ReducerContext,
  fields: Pick<TicketUpdate, 'id' | 'kind' | 'statusTo'>,
): RecordChange[] {
  return putRecordIfAbsent(records, 'ticketUpdate', {
    ...fields,
    ticketId: ticket.id,
    siteId: ticket.siteId,
    authorId: userId,
    text: payload.text ?? '',
    photoIds: payload.photoIds ?? [],
    assigneeId: payload.assigneeId ?? null,
    lat: mutation.location?.lat ?? null,
    lng: mutation.location?.lng ?? null,
    at,
    isSuperseded: false,
  });
}

function createTransitionReducer(transition: TicketTransition) {
  return (payload: UpdatePayload, context: ReducerContext): RecordChange[] => {
    const { mutation, records, at } = context;
    const ticket = records.get('ticket', payload.id);
    // Once the update is in the replica, the server has decided whether it won.
    if (!ticket || records.get('ticketUpdate', mutation.id)) {
      return [];
    }
    const status = TRANSITION_STATUSES[transition];
    const previousResolvedAt = status === 'closed' ? ticket.resolvedAt : null;
    return [
      ...putRecord('ticket', {
        ...ticket,
        status,
        statusUpdateId: mutation.id,
        assigneeId: payload.assigneeId ?? ticket.assigneeId,
        resolvedAt: status === 'resolved' ? at : previousResolvedAt,
        closedAt: status === 'closed' || status === 'cancelled' ? at : null,
      }),
      ...insertUpdate(ticket, payload, context, {
        id: mutation.id,
        kind: UPDATE_KINDS[transition],
        statusTo: status,
      }),
    ];
  };
}

function createDescriber(verb: string) {
  return (
    { id }: { id: string },
    records: RecordReader,
  ): MutationDescription => {
    const ticket = records.get('ticket', id);
    return {
      title: ticket ? `${verb} ticket: ${ticket.title}` : `${verb} ticket`,
      subtitle: describeSite(records, ticket?.siteId),
    };
  };
}

export const ticketMutations: EntityMutationDefinitions<'ticket'> = {
  'ticket.create': {
    reduce(payload, context) {
      const { records, userId, at } = context;
      const site = records.get('site', payload.siteId);
      if (!site || records.get('ticket', payload.id)) {
        return [];
      }
      const ticket: Ticket = {
        ...payload,
        orgId: site.orgId,
        number: UNASSIGNED_TICKET_NUMBER,
        assetId: payload.assetId ?? null,
        alarmId: payload.alarmId ?? null,
        alarmCode: records.get('alarm', payload.alarmId)?.code ?? null,
        alarmClearedAt: null,
        description: payload.description ?? '',
        status: payload.assigneeId ? 'assigned' : 'open',
        statusUpdateId: payload.id,
        assigneeId: payload.assigneeId ?? null,
        createdBy: userId,
        source: 'mobile',
        createdAt: at,
        dueAt: getDueAt(payload.severity, at),
        resolvedAt: null,
        closedAt: null,
      };
      return [
        ...putRecord('ticket', ticket),
        ...insertUpdate(ticket, payload, context, {
          id: ticket.id,
          kind: 'created',
          statusTo: ticket.status,
        }),
      ];
    },
    describe: ({ title, siteId }, records) => ({
      title: `Raise ticket: ${title}`,
      subtitle: describeSite(records, siteId),
    }),
    getDependencyIds: ({ siteId, assetId, alarmId }) => [
      siteId,
      assetId,
      alarmId,
    ],
  },

  'ticket.update': {
    reduce(payload, { records }) {
      const { id, severity } = payload;
      const ticket = records.get('ticket', id);
      const dueAt =
        ticket && severity && severity !== ticket.severity
          ? getDueAt(severity, ticket.createdAt)
          : undefined;
      return patchRecord(records, 'ticket', id, { ...payload, dueAt });
    },
    describe: createDescriber('Edit'),
    getDependencyIds: ({ assetId }) => [assetId],
  },

  'ticket.delete': {
    // The creation update has the ticket's id.
    reduce: ({ id }) => [
      ...deleteRecord('ticket', id),
      ...deleteRecord('ticketUpdate', id),
    ],
    describe: createDescriber('Delete'),
  },

  'ticket.comment': {
    reduce(payload, context) {
      const ticket = context.records.get('ticket', payload.id);
      return ticket
        ? insertUpdate(ticket, payload, context, {
            id: context.mutation.id,
            kind: 'commented',
            statusTo: null,
          })
        : [];
    },
    describe: createDescriber('Update'),
    getPhotoIds: ({ photoIds = [] }) => photoIds,
  },

  'ticket.assign': {
    reduce: createTransitionReducer('assign'),
    describe: createDescriber('Assign'),
  },

  'ticket.start': {
    reduce: createTransitionReducer('start'),
    describe: createDescriber('Start'),
  },

  'ticket.resolve': {
    reduce: createTransitionReducer('resolve'),
    describe: createDescriber('Resolve'),
    getPhotoIds: ({ photoIds = [] }) => photoIds,
  },

  'ticket.close': {
    reduce: createTransitionReducer('close'),
    describe: createDescriber('Close'),
    awaitsPhotos: true,
  },

  'ticket.reopen': {
    reduce: createTransitionReducer('reopen'),
    describe: createDescriber('Reopen'),
  },

  'ticket.cancel': {
    reduce: createTransitionReducer('cancel'),
    describe: createDescriber('Cancel'),
  },
};

import { isAlarmOpen } from '../../../src/rules/alarms';
import {
  checkTransition,
  getTicketFacts,
  listTicketActions,
  type TicketAction,
} from '../../../src/rules/ticketTransitions';
import type { Ticket } from '../../../src/types/records';
import { toTarget, type GeneratorContext, type Generators } from './context';

function pickTicket(
  context: GeneratorContext,
  action: TicketAction,
): Ticket | undefined {
  return context.pickRecord('ticket', ticket => {
    const updates = context.listRecords(
      'ticketUpdate',
      update => update.ticketId === ticket.id,
    );
    const photoCount = updates.flatMap(update => update.photoIds).length;
    const facts = getTicketFacts(ticket, updates, photoCount, context.user);
    return (
      listTicketActions(facts).includes(action) &&
      (action !== 'close' || checkTransition(action, facts) === null)
    );
  });
}

function generateTransition(context: GeneratorContext, action: TicketAction) {
  const ticket = pickTicket(context, action);
  return (
    ticket && {
      id: ticket.id,
      baseUpdateId: ticket.statusUpdateId,
      text: context.createText(),
    }
  );
}

export const ticketGenerators: Generators<'ticket'> = {
  'ticket.create'(context) {
    const { random } = context;
    const site = context.pickRecord('site');
    const alarm = context.pickRecord(
      'alarm',
      item => item.siteId === site?.id && isAlarmOpen(item),
    );
    const assigneeId = context.isSupervisor
      ? context.pickTechnicianId()
      : context.user.id;
    return (
      site && {
        id: random.createId(),
        siteId: site.id,
        assetId: context.pickOptionalAssetId(site.id),
        alarmId: random.getBoolean() ? alarm?.id : undefined,
        assigneeId: random.getBoolean() ? assigneeId : undefined,
        title: context.createText(),
        severity: random.pickItem(['minor', 'critical']),
      }
    );
  },

  'ticket.update'(context) {
    const ticket = pickTicket(context, 'edit');
    return ticket && { id: ticket.id, title: context.createText() };
  },

  'ticket.delete': context => toTarget(pickTicket(context, 'delete')),

  'ticket.comment'(context) {
    const ticket = pickTicket(context, 'comment');
    return (
      ticket && {
        id: ticket.id,
        text: context.createText(),
        photoIds: context.planOptionalPhotos('ticket', ticket.id),
      }
    );
  },

  'ticket.assign'(context) {
    const payload = generateTransition(context, 'assign');
    const assigneeId = context.pickTechnicianId();
    return payload && assigneeId ? { ...payload, assigneeId } : undefined;
  },

  'ticket.resolve'(context) {
    const payload = generateTransition(context, 'resolve');
    return (
      payload && {
        ...payload,
        photoIds: context.planOptionalPhotos('ticket', payload.id),
      }
    );
  },

  'ticket.start': context => generateTransition(context, 'start'),
  'ticket.close': context => generateTransition(context, 'close'),
  'ticket.reopen': context => generateTransition(context, 'reopen'),
  'ticket.cancel': context => generateTransition(context, 'cancel'),
};

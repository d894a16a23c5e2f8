import {
  buildTicket,
  buildTicketUpdate,
  buildUser,
  SUPERVISOR,
  TECHNICIAN,
} from '../../test/factories';
import { getTicketFacts, listTicketActions } from './ticketTransitions';

const USERS = {
  supervisor: SUPERVISOR,
  assignee: TECHNICIAN,
  colleague: buildUser(),
};

test.each([
  ['supervisor', 'open', ['assign', 'comment', 'cancel', 'edit', 'delete']],
  [
    'supervisor',
    'in_progress',
    ['assign', 'comment', 'resolve', 'close', 'edit'],
  ],
  ['supervisor', 'resolved', ['comment', 'close', 'reopen', 'edit']],
  ['supervisor', 'closed', []],
  ['assignee', 'assigned', ['start', 'comment']],
  ['assignee', 'in_progress', ['comment', 'resolve']],
  ['assignee', 'resolved', ['comment', 'reopen']],
  ['colleague', 'assigned', ['comment']],
])(
  'the %s of a ticket with status %s is offered %j',
  (actor, status, expected) => {
    const ticket = buildTicket({
      siteId: 'site',
      status,
      assigneeId: TECHNICIAN.id,
    });

    const facts = getTicketFacts(ticket, [], 0, USERS[actor]);

    expect(listTicketActions(facts)).toEqual(expected);
  },
);

test('a ticket with an update cannot be deleted', () => {
  const ticket = buildTicket({ siteId: 'site' });
  const update = buildTicketUpdate({ ticketId: ticket.id, siteId: 'site' });

  const facts = getTicketFacts(ticket, [update], 0, SUPERVISOR);

  expect(listTicketActions(facts)).not.toContain('delete');
});

test('a technician may edit a ticket that they raised', () => {
  const ticket = buildTicket({ siteId: 'site', createdBy: TECHNICIAN.id });

  const facts = getTicketFacts(ticket, [], 0, TECHNICIAN);

  expect(listTicketActions(facts)).toEqual(['comment', 'edit']);
});

import {
  buildTicket,
  buildTicketUpdate,
  NOW_ISO,
  SUPERVISOR,
  TECHNICIAN,
} from '../../../test/factories';
import { getTicketTiming } from '../../components/tickets/ticketTiming';
import { compareTickets, isOwnTicket } from '../../rules/tickets';
import { getTicketFacts } from '../../rules/ticketTransitions';
import type { TicketStatus } from '../../types/records';
import { getActionLayout } from './actionLayout';
import {
  matchesTicketFilters,
  EMPTY_TICKET_FILTERS,
  searchTickets,
  type TicketFilters,
} from './filters';
import { sortTimeline } from './timeline';

const NOW_MS = Date.parse(NOW_ISO);
const siteId = 'site-1';

describe('compareTickets', () => {
  test('orders unresolved tickets by due time, before resolved ones', () => {
    const tickets = [
      buildTicket({
        siteId,
        id: 'resolved',
        severity: 'critical',
        status: 'resolved',
      }),
      buildTicket({ siteId, id: 'minor', severity: 'minor' }),
      buildTicket({ siteId, id: 'major', severity: 'major' }),
    ];
    expect(tickets.sort(compareTickets).map(({ id }) => id)).toEqual([
      'major',
      'minor',
      'resolved',
    ]);
  });

  test('orders closed tickets newest first', () => {
    const tickets = [
      buildTicket({
        siteId,
        id: 'older',
        status: 'closed',
        closedAt: '2026-03-01T10:00:00Z',
      }),
      buildTicket({
        siteId,
        id: 'newer',
        status: 'cancelled',
        closedAt: NOW_ISO,
      }),
    ];
    expect(tickets.sort(compareTickets).map(({ id }) => id)).toEqual([
      'newer',
      'older',
    ]);
  });
});

describe('isOwnTicket', () => {
  test('includes a ticket that a supervisor raised', () => {
    expect(
      isOwnTicket(
        buildTicket({ siteId, createdBy: SUPERVISOR.id }),
        SUPERVISOR,
      ),
    ).toBe(true);
  });

  test('excludes a ticket that a technician raised but does not hold', () => {
    expect(
      isOwnTicket(
        buildTicket({ siteId, createdBy: TECHNICIAN.id }),
        TECHNICIAN,
      ),
    ).toBe(false);
  });
});

describe('matchesTicketFilters', () => {
  test.each<[Partial<TicketFilters>, boolean]>([
    [{ severities: ['critical', 'major'], siteId, status: 'open' }, true],
    [{ severities: ['minor'] }, false],
    [{ siteId: 'site-2' }, false],
    [{ status: 'assigned' }, false],
    [{ isOverdue: true }, false],
  ])('with %j returns %s for a new major ticket', (filters, expected) => {
    const ticket = buildTicket({ siteId });
    expect(
      matchesTicketFilters(
        ticket,
        { ...EMPTY_TICKET_FILTERS, ...filters },
        NOW_MS,
      ),
    ).toBe(expected);
  });
});

describe('searchTickets', () => {
  test.each(['#1047', '1047', 'RECTIFIER'])('finds a ticket by "%s"', query => {
    const tickets = [
      buildTicket({ siteId, number: 1047, title: 'Rectifier faulty' }),
      buildTicket({ siteId, number: 1048, title: 'Door open' }),
    ];
    expect(searchTickets(tickets, query).map(({ number }) => number)).toEqual([
      1047,
    ]);
  });
});

describe('getTicketTiming', () => {
  const dueAt = '2026-03-02T09:25:00Z';

  test('reports how long a ticket is overdue', () => {
    expect(
      getTicketTiming(buildTicket({ siteId, dueAt }), NOW_MS),
    ).toMatchObject({ value: '35\u00a0min overdue', isOverdue: true });
  });

  test('reports the minutes of a deadline that is close', () => {
    const ticket = buildTicket({ siteId, dueAt: '2026-03-02T11:20:00Z' });
    expect(getTicketTiming(ticket, NOW_MS).value).toBe(
      'in 1\u00a0h 20\u00a0min',
    );
  });

  test('does not report a resolved ticket as overdue', () => {
    const ticket = buildTicket({
      siteId,
      dueAt,
      status: 'resolved',
      resolvedAt: '2026-03-02T09:50:00Z',
    });
    expect(getTicketTiming(ticket, NOW_MS)).toMatchObject({
      summary: 'resolved 10\u00a0min ago',
      isOverdue: false,
    });
  });
});

describe('sortTimeline', () => {
  test('keeps the creation entry last when another entry has an earlier time', () => {
    const updates = [
      buildTicketUpdate({ siteId, ticketId: 'ticket', id: 'ticket' }),
      buildTicketUpdate({
        siteId,
        ticketId: 'ticket',
        id: 'earlier',
        at: '2026-03-02T09:59:00Z',
      }),
      buildTicketUpdate({
        siteId,
        ticketId: 'ticket',
        id: 'later',
        at: '2026-03-02T10:05:00Z',
      }),
    ];
    expect(sortTimeline(updates).map(({ id }) => id)).toEqual([
      'later',
      'earlier',
      'ticket',
    ]);
  });
});

describe('getActionLayout', () => {
  test.each<[TicketStatus, string[], string[]]>([
    ['open', ['comment', 'assign'], ['cancel', 'edit', 'delete']],
    ['in_progress', ['close', 'resolve'], ['assign', 'comment', 'edit']],
    ['resolved', ['reopen', 'close'], ['comment', 'edit']],
    ['closed', [], []],
  ])(
    "divides a supervisor's actions for status %s",
    (status, barActions, menuActions) => {
      const facts = getTicketFacts(
        buildTicket({ siteId, status }),
        [],
        0,
        SUPERVISOR,
      );
      expect(getActionLayout(facts)).toEqual({ barActions, menuActions });
    },
  );

  test("offers a technician only an update on another's ticket", () => {
    const facts = getTicketFacts(
      buildTicket({ siteId, assigneeId: 'other' }),
      [],
      0,
      TECHNICIAN,
    );
    expect(getActionLayout(facts)).toEqual({
      barActions: ['comment'],
      menuActions: [],
    });
  });
});

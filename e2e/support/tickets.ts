import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { DEFAULT_POSITION } from '../../dev/preview/config';
import type { PayloadOf } from '../../src/types/mutations';
import { pressButton } from './controls';
import type { Account } from './organisation';
import type { Phone } from './phone';

export const TICKET_TITLE = 'Generator failed to start';

/** Creates a critical ticket through the API and returns its id. */
export async function addTicket(
  author: Account,
  fields: Partial<PayloadOf<'ticket.create'>> & { siteId: string },
): Promise<string> {
  const payload = {
    id: randomUUID(),
    title: TICKET_TITLE,
    severity: 'critical' as const,
    ...fields,
  };
  await author.api.sendMutation('ticket.create', payload);
  return payload.id;
}

/** Starts a ticket that was created with an assignee, and returns the id of the status update. */
export function startTicket(
  assignee: Account,
  ticketId: string,
): Promise<string> {
  return assignee.api.sendMutation(
    'ticket.start',
    { id: ticketId, baseUpdateId: ticketId },
    { location: DEFAULT_POSITION },
  );
}

export function openTicketList({ page }: Phone): Promise<void> {
  return page.getByRole('tab', { name: 'Tickets', exact: true }).click();
}

export async function openTicket(
  phone: Phone,
  title = TICKET_TITLE,
): Promise<void> {
  await openTicketList(phone);
  await phone.page
    .getByRole('button', { name: new RegExp(`^(#\\d+|New) .*${title}`) })
    .first()
    .click();
  await expect(
    phone.page.getByRole('heading', { name: 'Timeline' }),
  ).toBeVisible();
}

export async function takePhoto(phone: Phone, photoNumber = 1): Promise<void> {
  await pressButton(phone, 'Take photo');
  await expect(
    phone.page.getByRole('button', { name: `Photo ${photoNumber}` }),
  ).toBeVisible();
}

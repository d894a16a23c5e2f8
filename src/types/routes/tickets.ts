import type { Photo, Ticket, TicketStatus, TicketUpdate } from '../records';

export type TicketView = 'open' | 'mine' | 'closed';

/** The actions that take a written note. */
export type TicketNoteAction = 'comment' | 'resolve' | 'reopen' | 'cancel';

/** A closed or cancelled ticket that has left the replica. */
export type ArchivedTicket = {
  ticket: Ticket;
  updates: TicketUpdate[];
  photos: Photo[];
};

/** Filters that a count on Home applies; they replace the list's own. */
export type TicketListParams =
  | {
      view?: TicketView;
      status?: TicketStatus;
      isOverdue?: boolean;
    }
  | undefined;

export type TicketRoutes = {
  TicketDetail: { ticketId: string };
  ArchivedTicket: ArchivedTicket;
  TicketEdit: { ticketId: string };
  TicketNote: { ticketId: string; action: TicketNoteAction };
  TicketCreate: {
    siteId?: string;
    alarmId?: string;
    assetId?: string;
    title?: string;
    description?: string;
  };
};

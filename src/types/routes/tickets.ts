import type { components } from '../../api/schema';

/** Filters that a count on Home applies; they replace the list's own. */
export type TicketListParams =
  | {
      view?: 'open' | 'mine' | 'closed';
      status?: components['schemas']['TicketRecord']['status'];
      isOverdue?: boolean;
    }
  | undefined;

export type TicketRoutes = {
  TicketDetail: { ticketId: string };
  TicketCreate: {
    siteId?: string;
    alarmId?: string;
    assetId?: string;
    title?: string;
    description?: string;
  };
};

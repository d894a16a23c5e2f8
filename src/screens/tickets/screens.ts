import type { ScreenTable } from '../../types/routes';
import type { TicketRoutes } from '../../types/routes/tickets';

export const ticketScreens = {} as ScreenTable<TicketRoutes>;

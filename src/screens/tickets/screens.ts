import type { ScreenTable } from '../../types/routes';
import type { TicketRoutes } from '../../types/routes/tickets';
import { ArchivedTicketScreen } from './ArchivedTicketScreen';
import { TicketCreateScreen } from './TicketCreateScreen';
import { TicketDetailScreen } from './TicketDetailScreen';
import { TicketEditScreen } from './TicketEditScreen';
import { TicketNoteScreen } from './TicketNoteScreen';

export const ticketScreens: ScreenTable<TicketRoutes> = {
  ArchivedTicket: ArchivedTicketScreen,
  TicketCreate: TicketCreateScreen,
  TicketDetail: TicketDetailScreen,
  TicketEdit: TicketEditScreen,
  TicketNote: TicketNoteScreen,
};

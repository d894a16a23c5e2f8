import { TabPage } from '../../components/ui';

export function TicketListScreen() {
  return <TabPage title="Tickets">{null}</TabPage>;
}

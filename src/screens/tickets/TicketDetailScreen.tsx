import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { LocationNotice } from '../../components/LocationNotice';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RecordSyncNotice } from '../../components/sync/RecordSyncStatus';
import { AssignTicketSheet } from '../../components/tickets/AssignTicketSheet';
import {
  ActionSheet,
  Button,
  IconButton,
  StackPage,
} from '../../components/ui';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useStartTicket } from '../../hooks/useStartTicket';
import { formatTicketHeading } from '../../rules/tickets';
import type { Ticket } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { TicketSummary } from './components/TicketSummary';
import { TicketTimeline } from './components/TicketTimeline';
import { formatTicketOrigin } from './timeline';
import { useTicketActions } from './useTicketActions';

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>) {
  const ticket = useRecord('ticket', route.params.ticketId);
  return ticket ? (
    <TicketDetail ticket={ticket} />
  ) : (
    <MissingRecordPage title="Ticket" />
  );
}

function TicketDetail({ ticket }: { ticket: Ticket }) {
  const navigation = useNavigation();
  const site = useRecord('site', ticket.siteId);
  const updates = useRelatedRecords('ticketUpdate', 'ticketId', ticket.id);
  const refresh = useRefresh();
  const starter = useStartTicket(ticket);
  const [openSheet, setOpenSheet] = useState<'menu' | 'assign' | null>(null);
  const { barActions, menuActions } = useTicketActions({
    ticket,
    starter,
    onAssign: () => setOpenSheet('assign'),
  });
  const heading = formatTicketHeading(ticket);
  const isStarting =
    starter.isStarting || starter.location.status === 'locating';
  const closeSheet = () => setOpenSheet(null);

  const buttons = barActions.map(({ label, icon, onPress }, index) => {
    const isPrimary = index === barActions.length - 1;
    return (
      <Button
        key={label}
        variant={isPrimary ? 'primary' : 'secondary'}
        label={label}
        icon={icon}
        loading={isPrimary && isStarting}
        onPress={onPress}
      />
    );
  });

  return (
    <StackPage
      {...refresh}
      title={heading}
      subtitle={formatTicketOrigin(ticket)}
      onBack={navigation.goBack}
      trailing={
        menuActions.length > 0 && (
          <IconButton
            icon={Ellipsis}
            accessibilityLabel="More actions"
            onPress={() => setOpenSheet('menu')}
          />
        )
      }
      toolbar={
        ticket.status === 'assigned' && (
          <LocationNotice location={starter.location} site={site} />
        )
      }
      actions={buttons.length > 0 ? buttons : undefined}
    >
      <RecordSyncNotice recordId={ticket.id} />
      <TicketSummary ticket={ticket} />
      <TicketTimeline ticket={ticket} updates={updates} />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={heading}
        actions={menuActions}
        onClose={closeSheet}
      />
      <AssignTicketSheet
        ticket={openSheet === 'assign' ? ticket : null}
        onClose={closeSheet}
      />
    </StackPage>
  );
}

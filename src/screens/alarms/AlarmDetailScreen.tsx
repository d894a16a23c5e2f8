import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { getAlarmTitle } from '../../components/alarms/alarmText';
import { useAlarmActions } from '../../components/alarms/useAlarmActions';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RecordSyncNotice } from '../../components/sync/RecordSyncStatus';
import { TicketRow } from '../../components/tickets/TicketRow';
import {
  Button,
  Notice,
  RowGroup,
  SectionHeader,
  StackPage,
} from '../../components/ui';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import {
  findLatestAlarm,
  findOpenTicketForAlarm,
  isAlarmOpen,
} from '../../rules/alarms';
import { formatTicketNumber } from '../../rules/tickets';
import type { Alarm } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { compareTimestamps } from '../../utils/arrays';
import { AlarmLocationRows } from './components/AlarmLocationRows';
import { AlarmSummaryCard } from './components/AlarmSummaryCard';

type Props = ScreenProps<'AlarmDetail'>;

export function AlarmDetailScreen({ route, navigation }: Props) {
  const { alarmId, alarmKey, clearedAlarm } = route.params;
  const siteAlarms = useRelatedRecords('alarm', 'siteId', alarmKey?.siteId);
  const alarm =
    useRecord('alarm', alarmId) ??
    clearedAlarm ??
    (alarmKey && findLatestAlarm(siteAlarms, alarmKey));
  return alarm ? (
    <AlarmPage alarm={alarm} navigation={navigation} />
  ) : (
    <MissingRecordPage title="Alarm" />
  );
}

function AlarmPage({
  alarm,
  navigation,
}: Pick<Props, 'navigation'> & { alarm: Alarm }) {
  const isSupervisor = useIsSupervisor();
  const refresh = useRefresh();
  const { acknowledgeAlarm, clearAlarm } = useAlarmActions(alarm.id);
  const siteTickets = useRelatedRecords('ticket', 'siteId', alarm.siteId);
  const isOpen = isAlarmOpen(alarm);
  const openTicket = findOpenTicketForAlarm(alarm, siteTickets);
  const tickets = siteTickets
    .filter(ticket => ticket === openTicket || ticket.alarmId === alarm.id)
    .sort((left, right) => compareTimestamps(right.createdAt, left.createdAt));

  const actions = (
    <>
      {alarm.acknowledgedBy === null && (
        <Button
          variant="secondary"
          label="Acknowledge"
          onPress={acknowledgeAlarm}
        />
      )}
      {openTicket ? (
        <Button
          icon={TicketIcon}
          label="Open ticket"
          onPress={() =>
            navigation.navigate('TicketDetail', { ticketId: openTicket.id })
          }
        />
      ) : (
        <Button
          icon={TicketIcon}
          label="Raise ticket"
          onPress={() =>
            navigation.navigate('TicketCreate', { alarmId: alarm.id })
          }
        />
      )}
    </>
  );

  return (
    <StackPage
      title="Alarm"
      subtitle={alarm.code === getAlarmTitle(alarm) ? undefined : alarm.code}
      onBack={navigation.goBack}
      actions={isOpen ? actions : undefined}
      {...refresh}
    >
      <RecordSyncNotice recordId={alarm.id} />
      <AlarmSummaryCard alarm={alarm} />
      {isOpen && openTicket === undefined && (
        <Notice
          tone="info"
          icon={Info}
          message="This alarm has no open ticket. Raise one to get it fixed."
        />
      )}
      <AlarmLocationRows alarm={alarm} />
      {tickets.length > 0 && (
        <>
          <SectionHeader title={tickets.length === 1 ? 'Ticket' : 'Tickets'} />
          <RowGroup>
            {tickets.map(ticket => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                subtitle={formatTicketNumber(ticket)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {isOpen && isSupervisor && (
        <Button
          variant="secondary"
          icon={BellOff}
          label="Clear alarm"
          onPress={clearAlarm}
        />
      )}
    </StackPage>
  );
}

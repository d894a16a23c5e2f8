import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AssigneeValue } from '../../../components/AssigneeValue';
import { SeverityPill } from '../../../components/SeverityPill';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import {
  AlarmClearedBadge,
  TicketStatusBadge,
} from '../../../components/tickets/TicketBadges';
import { getTicketTiming } from '../../../components/tickets/ticketTiming';
import {
  Card,
  Divider,
  Grid,
  LabeledValue,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useIsSupervisor } from '../../../hooks/useSession';
import { formatTicketNumber } from '../../../rules/tickets';
import { sizes, spacing } from '../../../theme';
import type { Ticket } from '../../../types/records';
import { formatSiteCode } from '../../../utils/formatSite';

interface TicketCardProps {
  ticket: Ticket;
  onAssign(ticket: Ticket): void;
}

export const TicketCard = memo(function TicketCardContent({
  ticket,
  onAssign,
}: TicketCardProps) {
  const navigation = useNavigation();
  const site = useRecord('site', ticket.siteId);
  const timing = getTicketTiming(ticket, useNow());
  const canAssign = useIsSupervisor() && ticket.status === 'open';

  const values = (
    <Grid columns={3} gap="xs">
      <LabeledValue label="Severity">
        <SeverityPill severity={ticket.severity} />
      </LabeledValue>
      <LabeledValue
        label={timing.label}
        value={timing.value}
        color={timing.isOverdue ? 'critical' : 'default'}
      />
      {canAssign ? (
        <Touchable
          aria-label={`Assign ${ticket.title}`}
          onPress={() => onAssign(ticket)}
          style={styles.assignButton}
        >
          <LabeledValue label="Assigned to">
            <Text variant="link" color="primary">
              Assign
            </Text>
          </LabeledValue>
        </Touchable>
      ) : (
        <AssigneeValue abbreviated assigneeId={ticket.assigneeId} />
      )}
    </Grid>
  );

  return (
    <Card
      gap="sm"
      footer={canAssign ? values : undefined}
      onPress={() =>
        navigation.navigate('TicketDetail', { ticketId: ticket.id })
      }
    >
      <Row justify="space-between">
        <Text variant="label">
          {formatTicketNumber(ticket)} · {formatSiteCode(site)}
        </Text>
        <TicketStatusBadge ticket={ticket} />
      </Row>
      <Text variant="cardTitle" numberOfLines={3}>
        {ticket.title}
      </Text>
      <AlarmClearedBadge ticket={ticket} />
      <RecordSyncStatus recordId={ticket.id} />
      <Divider />
      {!canAssign && values}
    </Card>
  );
});

const styles = StyleSheet.create({
  assignButton: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
});

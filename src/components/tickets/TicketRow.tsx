import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { SEVERITY_LABELS } from '../../rules/severity';
import type { Ticket } from '../../types/records';
import { formatSiteCode } from '../../utils/formatSite';
import { SEVERITY_ICONS } from '../SeverityPill';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { IconTile, ListRow, Text } from '../ui';
import { TicketStatusBadge } from './TicketBadges';
import { getTicketTiming } from './ticketTiming';

interface TicketRowProps {
  ticket: Ticket;
  /** Defaults to the site's code. */
  subtitle?: string;
  /** A control that replaces the status. */
  action?: ReactNode;
  /** Defaults to opening the ticket. */
  onPress?(): void;
}

export const TicketRow = memo(function TicketRowContent({
  ticket,
  subtitle,
  action,
  onPress,
}: TicketRowProps) {
  const navigation = useNavigation();
  const site = useRecord('site', ticket.siteId);
  const timing = getTicketTiming(ticket, useNow());
  const { id, severity } = ticket;
  const openTicket = () =>
    navigation.navigate('TicketDetail', { ticketId: id });
  return (
    <ListRow
      title={ticket.title}
      leading={<IconTile icon={SEVERITY_ICONS[severity]} tone={severity} />}
      trailing={action ? undefined : <TicketStatusBadge ticket={ticket} />}
      action={action}
      onPress={onPress ?? openTicket}
    >
      <Text variant="label">
        {subtitle ?? formatSiteCode(site)} · {SEVERITY_LABELS[severity]} ·{' '}
        <Text
          variant="label"
          color={timing.isOverdue ? 'critical' : 'secondary'}
        >
          {timing.summary}
        </Text>
      </Text>
      <RecordSyncStatus recordId={id} />
    </ListRow>
  );
});

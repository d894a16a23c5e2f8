import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TICKET_STATUS_TONES } from '../../../components/tickets/TicketBadges';
import {
  Card,
  LabeledValue,
  Pill,
  Row,
  SegmentedBar,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useIsSupervisor } from '../../../hooks/useSession';
import { selectTicketCounts } from '../../../redux/home/selectors';
import { TICKET_STATUS_LABELS } from '../../../rules/tickets';
import { sizes, spacing } from '../../../theme';
import type { TicketListParams } from '../../../types/routes/tickets';

// A technician's own tickets are never unassigned.
const TECHNICIAN_STATUSES = ['assigned', 'in_progress', 'resolved'] as const;
const SUPERVISOR_STATUSES = ['open', ...TECHNICIAN_STATUSES] as const;

export function TicketCountsCard() {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const { countsByStatus, overdueCount } = useAppSelector(selectTicketCounts);
  const statuses = isSupervisor ? SUPERVISOR_STATUSES : TECHNICIAN_STATUSES;
  const segments = statuses.map(status => ({
    status,
    value: countsByStatus[status] ?? 0,
    tone: TICKET_STATUS_TONES[status],
  }));
  const openTickets = (params: TicketListParams) =>
    navigation.navigate('Tabs', { screen: 'Tickets', params });

  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="cardTitle">
          {isSupervisor ? 'Open tickets' : 'Your tickets'}
        </Text>
        {overdueCount > 0 && (
          <Touchable
            aria-label={`Overdue tickets: ${overdueCount}`}
            onPress={() => openTickets({ isOverdue: true })}
            style={styles.overdue}
          >
            <Pill tone="critical" label={`${overdueCount} overdue`} />
          </Touchable>
        )}
      </Row>
      <SegmentedBar segments={segments} />
      <Row wrap>
        {segments.map(({ status, value }) => (
          <Touchable
            key={status}
            aria-label={`${TICKET_STATUS_LABELS[status]} tickets: ${value}`}
            onPress={() => openTickets({ status })}
            style={styles.status}
          >
            <LabeledValue label={TICKET_STATUS_LABELS[status]}>
              <Text variant="section">{value}</Text>
            </LabeledValue>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  overdue: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
  status: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
  },
});

import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';
import { AssigneeValue } from '../../../components/AssigneeValue';
import { SeverityPill } from '../../../components/SeverityPill';
import {
  AlarmClearedBadge,
  TicketStatusBadge,
} from '../../../components/tickets/TicketBadges';
import {
  Button,
  Card,
  Column,
  Divider,
  Grid,
  LabeledValue,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useDirections } from '../../../components/useDirections';
import { useRecord } from '../../../hooks/useRecords';
import { isTicketOpen } from '../../../rules/tickets';
import { sizes, spacing } from '../../../theme';
import type { Ticket } from '../../../types/records';
import { formatAssetLabel } from '../../../utils/formatAsset';
import { formatSiteLabel } from '../../../utils/formatSite';
import { DueProgress } from './DueProgress';

interface LinkedValueProps {
  label: string;
  value: string;
  onPress(): void;
}

function LinkedValue({ label, value, onPress }: LinkedValueProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.link}
    >
      <LabeledValue label={label} value={value} color="primary" />
    </Touchable>
  );
}

export function TicketSummary({ ticket }: { ticket: Ticket }) {
  const { navigate } = useNavigation();
  const site = useRecord('site', ticket.siteId);
  const asset = useRecord('asset', ticket.assetId);
  const alarm = useRecord('alarm', ticket.alarmId);
  const openDirections = useDirections(site);

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <Row wrap fill>
          <SeverityPill severity={ticket.severity} />
          <TicketStatusBadge ticket={ticket} />
          <AlarmClearedBadge ticket={ticket} />
        </Row>
        {site && isTicketOpen(ticket) && (
          <Button
            variant="link"
            icon={Navigation}
            label="Directions"
            onPress={openDirections}
            style={styles.directions}
          />
        )}
      </Row>
      <Column gap="xs">
        <Text variant="heading">{ticket.title}</Text>
        {ticket.description !== '' && (
          <Text variant="body" color="secondary" selectable>
            {ticket.description}
          </Text>
        )}
      </Column>
      <Divider />
      <Grid minColumnWidth={110}>
        {site ? (
          <LinkedValue
            label="Site"
            value={formatSiteLabel(site)}
            onPress={() => navigate('SiteDetail', { siteId: site.id })}
          />
        ) : (
          <LabeledValue label="Site" value={formatSiteLabel(site)} />
        )}
        <AssigneeValue assigneeId={ticket.assigneeId} />
        {alarm && (
          <LinkedValue
            label="Alarm"
            value={alarm.code}
            onPress={() => navigate('AlarmDetail', { alarmId: alarm.id })}
          />
        )}
        {asset && (
          <LinkedValue
            label="Asset"
            value={formatAssetLabel(asset)}
            onPress={() => navigate('AssetDetail', { assetId: asset.id })}
          />
        )}
      </Grid>
      {ticket.status !== 'cancelled' && <DueProgress ticket={ticket} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
  directions: { marginVertical: -spacing.md },
});

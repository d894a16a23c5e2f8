import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import {
  Avatar,
  Card,
  Divider,
  Grid,
  IconTile,
  LabeledValue,
  ListRow,
  Pill,
  Text,
} from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import type {
  SiteLosses,
  TechnicianDeliveries,
} from '../../../rules/fuelLosses';
import { formatSiteCode } from '../../../utils/formatSite';
import { formatCount, formatLitres } from '../../../utils/formatText';
import { useAuthorName } from '../useAuthorName';

function LossSource({ label, litres }: { label: string; litres: number }) {
  return litres > 0 ? (
    <LabeledValue label={label} value={formatLitres(litres)} />
  ) : (
    <LabeledValue label={label} value="None" color="secondary" />
  );
}

export function SiteLossCard({ losses }: { losses: SiteLosses }) {
  const navigation = useNavigation();
  const site = useRecord('site', losses.siteId);
  return (
    <Card
      gap="sm"
      onPress={
        site &&
        (() =>
          navigation.navigate('SiteDetail', { siteId: site.id, tab: 'fuel' }))
      }
    >
      <ListRow
        compact
        leading={<IconTile icon={Droplets} tone="critical" />}
        title={formatSiteCode(site)}
        subtitle={site?.name}
        trailing={
          <>
            <Text variant="section" color="critical">
              {formatLitres(losses.unexplainedLitres)}
            </Text>
            <Text variant="caption">unexplained</Text>
          </>
        }
      />
      <Divider />
      <Grid columns={3} minColumnWidth={72}>
        <LossSource label="Sudden drops" litres={losses.suddenLitres} />
        <LossSource label="Short fills" litres={losses.shortDeliveryLitres} />
        <LossSource label="Audit finding" litres={losses.auditLitres} />
      </Grid>
    </Card>
  );
}

interface DeliveriesProps {
  deliveries: TechnicianDeliveries;
}

export function DeliveryTotals({ deliveries }: DeliveriesProps) {
  const { recordedLitres, measuredLitres, shortFillCount } = deliveries;
  const differenceLitres = Math.round(measuredLitres - recordedLitres);
  const direction = differenceLitres < 0 ? 'less' : 'more';
  return (
    <Grid columns={3} minColumnWidth={72}>
      <LabeledValue label="Recorded" value={formatLitres(recordedLitres)} />
      <LabeledValue label="Measured" value={formatLitres(measuredLitres)} />
      <LabeledValue
        label="Difference"
        color={
          shortFillCount > 0 && differenceLitres < 0 ? 'critical' : 'default'
        }
        value={
          differenceLitres === 0
            ? 'None'
            : `${formatLitres(Math.abs(differenceLitres))} ${direction}`
        }
      />
    </Grid>
  );
}

export function TechnicianDeliveriesCard({ deliveries }: DeliveriesProps) {
  const navigation = useNavigation();
  const { userId, fills, shortFillCount } = deliveries;
  const name = useAuthorName(userId);
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('TechnicianDeliveries', { userId })}
    >
      <ListRow
        compact
        chevron
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatCount(fills.length, 'measured fill')}
        trailing={
          shortFillCount > 0 && (
            <Pill tone="critical" label={`${shortFillCount} short`} />
          )
        }
      />
      <Divider />
      <DeliveryTotals deliveries={deliveries} />
    </Card>
  );
}

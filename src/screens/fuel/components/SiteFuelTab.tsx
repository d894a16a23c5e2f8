import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import Scale from 'lucide-react-native/icons/scale';
import { formatLoss } from '../../../components/fuel/formatFigures';
import { describeAuditOutcome } from '../../../components/fuel/ledgerLines';
import {
  Card,
  Column,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useRecord, useRelatedRecords } from '../../../hooks/useRecords';
import { hasTank } from '../../../rules/tank';
import type { FuelAudit } from '../../../types/fuel';
import type { Site } from '../../../types/records';
import { compareTimestamps, sortNewestFirst } from '../../../utils/arrays';
import { formatDate } from '../../../utils/formatTime';
import { ConsumptionCard } from './ConsumptionCard';
import { MissingInputNotices } from './MissingInputNotices';
import { FillRow, ReadingRow } from './RecordRow';
import { TankCard } from './TankCard';

const RECENT_RECORD_COUNT = 5;

interface SiteProps {
  site: Site;
}

function LossNotices({ site }: SiteProps) {
  const losses = [...useRelatedRecords('fuelLoss', 'siteId', site.id)].sort(
    (left, right) => compareTimestamps(right.startedAt, left.startedAt),
  );
  return losses.map(loss => (
    <Notice
      key={loss.id}
      tone="critical"
      icon={Droplets}
      message={formatLoss(loss)}
    />
  ));
}

function RecentFills({ site }: SiteProps) {
  const navigation = useNavigation();
  const fills = sortNewestFirst(
    useRelatedRecords('fuelFill', 'siteId', site.id),
  );
  if (fills.length === 0 && !hasTank(site)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Fills"
        link={{
          label: 'All fills',
          onPress: () =>
            navigation.navigate('FuelFillHistory', { siteId: site.id }),
        }}
      />
      {fills.length === 0 ? (
        <Card>
          <Text variant="label">
            No fills yet. Log each delivery at the site, with its receipt.
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {fills.slice(0, RECENT_RECORD_COUNT).map(fill => (
            <FillRow key={fill.id} fill={fill} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function RecentReadings({ site }: SiteProps) {
  const readings = sortNewestFirst(
    useRelatedRecords('powerReading', 'siteId', site.id),
  );
  return readings.length === 0 ? null : (
    <>
      <SectionHeader title="Recent readings" />
      <RowGroup>
        {readings.slice(0, RECENT_RECORD_COUNT).map(reading => (
          <ReadingRow key={reading.id} reading={reading} />
        ))}
      </RowGroup>
    </>
  );
}

function AuditRow({ audit }: { audit: FuelAudit }) {
  const navigation = useNavigation();
  const { title, tone } = describeAuditOutcome(audit);
  return (
    <ListRow
      leading={<IconTile icon={Scale} tone={tone} />}
      title={title}
      subtitle={`${formatDate(audit.at)}${audit.ledger?.isProvisional ? ' · provisional' : ''}`}
      onPress={() =>
        navigation.navigate('FuelAuditDetail', { auditId: audit.id })
      }
    />
  );
}

function RecentAudits({ site }: SiteProps) {
  const audits = sortNewestFirst(
    useRelatedRecords('fuelAudit', 'siteId', site.id),
  );
  return audits.length === 0 ? null : (
    <>
      <SectionHeader title="Recent audits" />
      <RowGroup>
        {audits.slice(0, RECENT_RECORD_COUNT).map(audit => (
          <AuditRow key={audit.id} audit={audit} />
        ))}
      </RowGroup>
    </>
  );
}

export function SiteFuelTab({ site }: SiteProps) {
  const consumption = useRecord('siteConsumption', site.id);
  return (
    <Column>
      <TankCard site={site} consumption={consumption} />
      {hasTank(site) && (
        <ConsumptionCard siteId={site.id} consumption={consumption} />
      )}
      <LossNotices site={site} />
      <MissingInputNotices site={site} consumption={consumption} />
      <RecentAudits site={site} />
      <RecentFills site={site} />
      <RecentReadings site={site} />
    </Column>
  );
}

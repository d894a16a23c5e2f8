import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import { listMeasures } from '../../components/fuel/formatFigures';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import {
  Card,
  Column,
  Grid,
  LabeledValue,
  Notice,
  Row,
  Text,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useIsSupervisor } from '../../hooks/useSession';
import { isFlagged } from '../../rules/validation';
import type { PowerReading } from '../../types/fuel';
import type { ScreenProps } from '../../types/routes';
import { formatAssetLabel } from '../../utils/formatAsset';
import { formatCount } from '../../utils/formatText';
import { formatRelativeTime } from '../../utils/formatTime';
import { RecordByline, RecordLocation } from './components/RecordOrigin';
import { RecordIcon } from './components/RecordRow';
import { ReviewPage } from './components/ReviewPage';
import { ValidationNotices } from './components/ValidationStatus';

function hasLowerCounter({ flags }: PowerReading): boolean {
  return flags.some(
    ({ code }) =>
      code === 'grid_kwh_decreased' || code === 'run_hours_decreased',
  );
}

function ReadingCard({ reading }: { reading: PowerReading }) {
  const asset = useRecord('asset', reading.assetId);
  return (
    <Card>
      <Row gap="md">
        <RecordIcon record={reading} />
        <Column gap="xxs" fill>
          <Text variant="cardTitle">
            {reading.source === 'manual'
              ? 'Manual reading'
              : 'Automatic reading'}
          </Text>
          <RecordByline record={reading} />
        </Column>
      </Row>
      <Grid>
        {listMeasures(reading).map(({ label, value }) => (
          <LabeledValue key={label} label={label}>
            <Text variant="cardTitle">{value}</Text>
          </LabeledValue>
        ))}
      </Grid>
      {asset && <LabeledValue label="Asset" value={formatAssetLabel(asset)} />}
      <ValidationNotices record={reading} />
    </Card>
  );
}

export function ReadingDetailScreen({ route }: ScreenProps<'ReadingDetail'>) {
  const reading = useRecord('powerReading', route.params.readingId);
  const isSupervisor = useIsSupervisor();
  const nowMs = useNow();
  if (reading === undefined) {
    return <MissingRecordPage title="Reading" />;
  }
  return (
    <ReviewPage
      record={reading}
      title="Reading"
      isInitiallyRejecting={route.params.isRejecting}
    >
      <ReadingCard reading={reading} />
      {reading.repeatCount > 0 && reading.lastRepeatedAt !== null && (
        <Notice
          icon={Repeat}
          message={`${formatCount(reading.repeatCount, 'more reading')} had the same fault, most recently ${formatRelativeTime(reading.lastRepeatedAt, nowMs)}. One decision covers them all.`}
        />
      )}
      {isSupervisor && isFlagged(reading) && hasLowerCounter(reading) && (
        <Notice
          icon={Info}
          message="Approve it if the meter was replaced: later readings are then compared with this value."
        />
      )}
      <RecordLocation record={reading} />
    </ReviewPage>
  );
}

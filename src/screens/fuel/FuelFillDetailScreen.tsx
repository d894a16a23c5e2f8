import { formatHours, formatLevel } from '../../components/fuel/formatFigures';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import {
  StoredPhoto,
  useOpenPhotoViewer,
} from '../../components/photos/PhotoStrip';
import {
  Card,
  Column,
  Grid,
  LabeledValue,
  Row,
  Text,
} from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { FuelFill } from '../../types/fuel';
import type { ScreenProps } from '../../types/routes';
import { formatLitres } from '../../utils/formatText';
import { FillChecksCard } from './components/FillChecksCard';
import { FillTraceCard } from './components/FillTraceCard';
import { RecordByline, RecordLocation } from './components/RecordOrigin';
import { ReviewPage } from './components/ReviewPage';
import { ValidationNotices } from './components/ValidationStatus';

function FillSummaryCard({ fill }: { fill: FuelFill }) {
  const openViewer = useOpenPhotoViewer([fill.receiptPhotoId]);
  return (
    <Card gap="sm">
      <Row>
        <Column gap="xxs" fill>
          <Text variant="title">{formatLitres(fill.litres, 1)}</Text>
          <RecordByline record={fill} />
        </Column>
        <StoredPhoto
          photoId={fill.receiptPhotoId}
          label="Receipt"
          onPress={() => openViewer(0)}
        />
      </Row>
      <Grid columns={3} minColumnWidth={72}>
        <LabeledValue
          label="Level before"
          value={formatLevel(fill.levelBeforePct)}
        />
        <LabeledValue
          label="Level after"
          value={formatLevel(fill.levelAfterPct)}
        />
        <LabeledValue label="Hour meter" value={formatHours(fill.hourMeter)} />
      </Grid>
      <ValidationNotices record={fill} />
    </Card>
  );
}

export function FuelFillDetailScreen({ route }: ScreenProps<'FuelFillDetail'>) {
  const { fillId, archivedFill, isRejecting } = route.params;
  const fill = useRecord('fuelFill', fillId) ?? archivedFill;
  if (fill === undefined) {
    return <MissingRecordPage title="Fuel fill" />;
  }
  // Only supervisors receive the checks, and only once the server has the fill.
  const hasEvidence = fill.checks.length > 0;
  return (
    <ReviewPage
      record={fill}
      title="Fuel fill"
      isInitiallyRejecting={isRejecting}
    >
      <FillSummaryCard fill={fill} />
      {hasEvidence && (
        <>
          {/* The key reloads the trace when late telemetry changes the measurement. */}
          <FillTraceCard key={fill.measuredLitres} fillId={fill.id} />
          <FillChecksCard fill={fill} />
        </>
      )}
      <RecordLocation record={fill} />
    </ReviewPage>
  );
}

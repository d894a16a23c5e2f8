import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import { memo } from 'react';
import {
  formatRecordSite,
  listMeasures,
} from '../../../components/fuel/formatFigures';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import { IconTile, ListRow, Text } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { isShortDelivery } from '../../../rules/fuelLosses';
import { isFuelFill } from '../../../rules/validation';
import type {
  FuelFill,
  PowerReading,
  ValidatedRecord,
} from '../../../types/fuel';
import { formatLitres } from '../../../utils/formatText';
import { RecordByline } from './RecordOrigin';
import { ValidationPill } from './ValidationStatus';

export function RecordIcon({ record }: { record: ValidatedRecord }) {
  return isFuelFill(record) ? (
    <IconTile icon={Fuel} tone="info" />
  ) : (
    <IconTile icon={Gauge} tone="success" />
  );
}

interface FillRowProps {
  fill: FuelFill;
  showsSite?: boolean;
}

export const FillRow = memo(function FillRowContent({
  fill,
  showsSite,
}: FillRowProps) {
  const navigation = useNavigation();
  const isInReplica = useRecord('fuelFill', fill.id) !== undefined;
  return (
    <ListRow
      title={formatLitres(fill.litres, 1)}
      subtitle={showsSite ? formatRecordSite(fill) : undefined}
      trailing={<ValidationPill validation={fill.validation} />}
      onPress={() =>
        navigation.navigate('FuelFillDetail', {
          fillId: fill.id,
          archivedFill: isInReplica ? undefined : fill,
        })
      }
    >
      <RecordByline record={fill} />
      {fill.measuredLitres !== null && (
        <Text
          variant="label"
          color={isShortDelivery(fill) ? 'critical' : 'secondary'}
        >
          Sensor measured {formatLitres(fill.measuredLitres)}
        </Text>
      )}
      <RecordSyncStatus recordId={fill.id} />
    </ListRow>
  );
});

export function ReadingRow({ reading }: { reading: PowerReading }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={listMeasures(reading)
        .map(measure => measure.value)
        .join(' · ')}
      trailing={<ValidationPill validation={reading.validation} />}
      onPress={() =>
        navigation.navigate('ReadingDetail', { readingId: reading.id })
      }
    >
      <RecordByline record={reading} />
      <RecordSyncStatus recordId={reading.id} />
    </ListRow>
  );
}

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { formatRecordSite } from '../../../components/fuel/formatFigures';
import { IconTile, ListRow, RowGroup, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import type { ValidatedRecord } from '../../../types/fuel';
import { formatCoordinates, formatDistance } from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';
import { useAuthorName } from '../useAuthorName';

/** "Musa Bello · Yesterday 15:42". */
export function RecordByline({ record }: { record: ValidatedRecord }) {
  const authorName = useAuthorName(record.userId);
  const nowMs = useNow();
  return (
    <Text variant="label">
      {authorName} · {formatDateTime(record.at, nowMs)}
    </Text>
  );
}

/** The record's site, and the position that the phone recorded. */
export function RecordLocation({ record }: { record: ValidatedRecord }) {
  const navigation = useNavigation();
  const site = useRecord('site', record.siteId);
  const { lat, lng, distanceM } = record;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={RadioTower} tone="info" />}
        title={formatRecordSite(record)}
        subtitle={site ? 'Fuel & Power' : 'Deleted site'}
        onPress={
          site &&
          (() =>
            navigation.navigate('SiteDetail', { siteId: site.id, tab: 'fuel' }))
        }
      />
      {lat !== null && lng !== null && distanceM !== null && (
        <ListRow
          leading={<IconTile icon={MapPin} tone="neutral" />}
          title={`${formatDistance(distanceM)} from the site`}
          subtitle={formatCoordinates({ lat, lng })}
        />
      )}
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import Box from 'lucide-react-native/icons/box';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import type { Alarm } from '../../../types/records';
import { formatAssetLabel } from '../../../utils/formatAsset';
import { formatSiteLabel } from '../../../utils/formatSite';

/** Links to the alarm's site and, if it has one, its asset. */
export function AlarmLocationRows({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  const site = useRecord('site', alarm.siteId);
  const asset = useRecord('asset', alarm.assetId);
  return (
    <RowGroup>
      <ListRow
        title={formatSiteLabel(site)}
        subtitle="Site"
        leading={<IconTile icon={RadioTower} />}
        onPress={
          site && (() => navigation.navigate('SiteDetail', { siteId: site.id }))
        }
      />
      {asset && (
        <ListRow
          title={formatAssetLabel(asset)}
          subtitle="Asset"
          leading={<IconTile icon={Box} />}
          onPress={() =>
            navigation.navigate('AssetDetail', { assetId: asset.id })
          }
        />
      )}
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CATEGORY_ICONS } from '../../../components/assets/assetDisplay';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import { IconTile, ListRow, Text } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import type { Asset } from '../../../types/records';
import { formatNameplate } from '../../../utils/formatAsset';
import { formatSiteLabel } from '../../../utils/formatSite';
import { AssetStatusPill } from './AssetStatusPill';

interface AssetRowProps {
  asset: Asset;
  showsSite?: boolean;
}

export const AssetRow = memo(function AssetRowContent({
  asset,
  showsSite,
}: AssetRowProps) {
  const navigation = useNavigation();
  const site = useRecord('site', asset.siteId);
  return (
    <ListRow
      title={asset.type}
      subtitle={formatNameplate(asset)}
      leading={
        <IconTile
          icon={CATEGORY_ICONS[asset.category]}
          tone={asset.status === 'removed' ? 'neutral' : 'info'}
        />
      }
      trailing={
        asset.status === 'in_service' ? undefined : (
          <AssetStatusPill status={asset.status} />
        )
      }
      onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
    >
      {showsSite && (
        <Text variant="label" color="default" numberOfLines={1}>
          {formatSiteLabel(site)}
        </Text>
      )}
      <RecordSyncStatus recordId={asset.id} />
    </ListRow>
  );
});

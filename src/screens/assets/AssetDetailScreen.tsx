import Ticket from 'lucide-react-native/icons/ticket';
import { AlarmHistory } from '../../components/alarms/AlarmHistory';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RecordSyncNotice } from '../../components/sync/RecordSyncStatus';
import { TicketHistory } from '../../components/tickets/TicketHistory';
import { Button, StackPage } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import type { Asset } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { AssetHistory } from './components/AssetHistory';
import { AssetIncidents } from './components/AssetIncidents';
import { AssetMenu } from './components/AssetMenu';
import { AssetSummaryCard } from './components/AssetSummaryCard';
import { useAssetActions } from './useAssetActions';

function StatusButton({ asset }: { asset: Asset }) {
  const { changeStatus } = useAssetActions(asset);
  return asset.status === 'in_service' ? (
    <Button
      variant="secondary"
      label="Mark faulty"
      onPress={() => changeStatus('faulty')}
    />
  ) : (
    <Button
      variant="secondary"
      label="Mark in service"
      onPress={() => changeStatus('in_service')}
    />
  );
}

export function AssetDetailScreen({
  route,
  navigation,
}: ScreenProps<'AssetDetail'>) {
  const { assetId } = route.params;
  const asset = useRecord('asset', assetId);
  const isSupervisor = useIsSupervisor();
  const refresh = useRefresh();
  if (asset === undefined) {
    return <MissingRecordPage title="Asset" />;
  }

  const isInstalled = asset.status !== 'removed';
  return (
    <StackPage
      {...refresh}
      title="Asset"
      subtitle={asset.type}
      onBack={navigation.goBack}
      trailing={isSupervisor && <AssetMenu asset={asset} />}
      actions={
        (isInstalled || isSupervisor) && (
          <>
            <StatusButton asset={asset} />
            {isInstalled && (
              <Button
                label="Raise ticket"
                icon={Ticket}
                onPress={() => navigation.navigate('TicketCreate', { assetId })}
              />
            )}
          </>
        )
      }
    >
      <RecordSyncNotice recordId={assetId} />
      <AssetSummaryCard asset={asset} />
      <AssetIncidents assetId={assetId} />
      <AssetHistory assetId={assetId} />
      <TicketHistory assetId={assetId} />
      <AlarmHistory assetId={assetId} />
    </StackPage>
  );
}

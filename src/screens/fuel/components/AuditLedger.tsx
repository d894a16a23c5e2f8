import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useRecordSyncState } from '../../../hooks/useSyncStatus';
import { findLatestAudit } from '../../../rules/fuelLosses';
import { Reconciliation } from './Reconciliation';

/** The fuel reconciliation of a submitted audit. Empty if the audit recorded no tank level. */
export function AuditLedger({ taskId }: { taskId: string }) {
  const audit = findLatestAudit(
    useRelatedRecords('fuelAudit', 'taskId', taskId),
  );
  const syncState = useRecordSyncState(taskId);
  if (audit !== undefined) {
    return <Reconciliation audit={audit} />;
  }
  return syncState === 'synced' ? null : (
    <Notice
      icon={CloudOff}
      message="The fuel reconciliation appears here once this audit has been sent."
    />
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useRecordSyncState } from '../../../hooks/useSyncStatus';
import { sortNewestFirst } from '../../../utils/sortNewestFirst';
import { Reconciliation } from './Reconciliation';

/** The fuel reconciliation of a submitted audit. Empty if the audit recorded no tank level. */
export function AuditLedger({ taskId }: { taskId: string }) {
  // A second submission is reconciled against the first, so only the first covers the period.
  const audit = sortNewestFirst(
    useRelatedRecords('fuelAudit', 'taskId', taskId),
  ).at(-1);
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

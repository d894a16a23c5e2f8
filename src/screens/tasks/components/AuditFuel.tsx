import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useRecordSyncState } from '../../../hooks/useSyncStatus';
import type { TaskSubmission } from '../../../types/tasks';
import { compareTimestamps } from '../../../utils/arrays';
import { Reconciliation } from '../../fuel/components/Reconciliation';
import { AuditReadings } from './AuditResult';

/** Only the first submission that the server received is reconciled. Others show their readings. */
export function AuditFuel({ submission }: { submission: TaskSubmission }) {
  const { audit, taskId, submittedAt } = submission;
  const [fuelAudit] = useRelatedRecords('fuelAudit', 'taskId', taskId);
  const syncState = useRecordSyncState(taskId);
  if (audit === null || audit.fuelLevelPct === null) {
    return null;
  }
  if (fuelAudit && compareTimestamps(fuelAudit.at, submittedAt) === 0) {
    return <Reconciliation audit={fuelAudit} />;
  }
  return (
    <>
      <AuditReadings audit={audit} />
      {fuelAudit === undefined && syncState !== 'synced' && (
        <Notice
          icon={CloudOff}
          message="The fuel reconciliation appears here once this audit has been sent."
        />
      )}
    </>
  );
}

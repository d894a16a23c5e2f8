import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  formatHours,
  formatLevel,
} from '../../../components/fuel/formatFigures';
import { Reconciliation } from '../../../components/fuel/Reconciliation';
import { Card, Grid, LabeledValue, Notice } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useRecordSyncState } from '../../../hooks/useSyncStatus';
import type { TaskSubmission } from '../../../types/tasks';
import { compareTimestamps } from '../../../utils/arrays';

/** Only the first submission that the server received is reconciled. Others show their readings. */
export function AuditFuel({ submission }: { submission: TaskSubmission }) {
  const { audit, taskId, submittedAt } = submission;
  const [fuelAudit] = useRelatedRecords('fuelAudit', 'taskId', taskId);
  const syncState = useRecordSyncState(taskId);
  if (
    audit === null ||
    audit.fuelLevelPct === null ||
    audit.hourMeter === null
  ) {
    return null;
  }
  if (fuelAudit && compareTimestamps(fuelAudit.at, submittedAt) === 0) {
    return <Reconciliation audit={fuelAudit} />;
  }
  return (
    <>
      <Card>
        <Grid>
          <LabeledValue
            label="Tank level"
            value={formatLevel(audit.fuelLevelPct)}
          />
          <LabeledValue
            label="Hour meter"
            value={formatHours(audit.hourMeter)}
          />
        </Grid>
      </Card>
      {fuelAudit === undefined && syncState !== 'synced' && (
        <Notice
          icon={CloudOff}
          message="The fuel reconciliation appears here once this audit has been sent."
        />
      )}
    </>
  );
}

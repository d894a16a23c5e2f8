import { Reconciliation } from '../../components/fuel/Reconciliation';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { Button, StackPage } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/routes';
import { formatSiteCode } from '../../utils/formatSite';
import { formatDate } from '../../utils/formatTime';

/** A reconciliation on its own, because it outlives its audit's task in the replica. */
export function FuelAuditDetailScreen({
  route,
  navigation,
}: ScreenProps<'FuelAuditDetail'>) {
  const audit = useRecord('fuelAudit', route.params.auditId);
  const site = useRecord('site', audit?.siteId);
  const task = useRecord('scheduledTask', audit?.taskId);
  const auditor = useRecord('user', audit?.userId);
  if (audit === undefined) {
    return <MissingRecordPage title="Audit" />;
  }
  return (
    <StackPage
      title="Fuel audit"
      subtitle={[formatSiteCode(site), formatDate(audit.at), auditor?.name]
        .filter(Boolean)
        .join(' · ')}
      onBack={navigation.goBack}
    >
      <Reconciliation audit={audit} />
      {task && (
        <Button
          variant="secondary"
          label="Open the full audit"
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      )}
    </StackPage>
  );
}

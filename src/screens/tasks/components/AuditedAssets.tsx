import { useNavigation } from '@react-navigation/native';
import CopyIcon from 'lucide-react-native/icons/copy';
import Ticket from 'lucide-react-native/icons/ticket';
import {
  AUDIT_RESULTS,
  formatDuplicateWarning,
} from '../../../components/tasks/auditResults';
import {
  InlineStatus,
  ListRow,
  Notice,
  Pill,
  RowGroup,
  SectionHeader,
} from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { formatTicketNumber } from '../../../rules/tickets';
import type { AuditedAsset, SubmittedAudit } from '../../../types/tasks';
import { formatNameplate } from '../../../utils/formatAsset';

const RESULT_RANKS = { missing: 0, faulty: 1, verified: 2 };

function AuditedAssetRow({ check }: { check: AuditedAsset }) {
  const navigation = useNavigation();
  const asset = useRecord('asset', check.assetId);
  const { label, tone } = AUDIT_RESULTS[check.result];
  return (
    <ListRow
      title={check.type}
      subtitle={formatNameplate(check)}
      trailing={<Pill label={label} tone={tone} />}
      onPress={
        asset &&
        (() => navigation.navigate('AssetDetail', { assetId: asset.id }))
      }
    >
      {check.duplicateSiteCode !== null && (
        <InlineStatus
          tone="major"
          icon={CopyIcon}
          message={formatDuplicateWarning(check.duplicateSiteCode)}
        />
      )}
    </ListRow>
  );
}

export function AuditedAssets({ audit }: { audit: SubmittedAudit }) {
  const navigation = useNavigation();
  const ticket = useRecord('ticket', audit.missingAssetTicketId);
  const checks = [...audit.assets].sort(
    (left, right) => RESULT_RANKS[left.result] - RESULT_RANKS[right.result],
  );
  const verifiedCount = checks.filter(
    ({ result }) => result === 'verified',
  ).length;
  if (checks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Assets"
        detail={`${verifiedCount} of ${checks.length} verified`}
      />
      {ticket && (
        <Notice
          tone="critical"
          icon={Ticket}
          message={`Ticket ${formatTicketNumber(ticket)} was raised for what is missing`}
          onPress={() =>
            navigation.navigate('TicketDetail', { ticketId: ticket.id })
          }
        />
      )}
      <RowGroup>
        {checks.map(check => (
          <AuditedAssetRow key={check.assetId} check={check} />
        ))}
      </RowGroup>
    </>
  );
}

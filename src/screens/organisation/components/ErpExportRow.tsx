import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, Notice, Pill } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import type { ErpExport } from '../../../types/organisation';
import { formatCount } from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';

const STATUS_STYLES = {
  pending: { label: 'Running', tone: 'info', icon: Clock },
  sent: { label: 'Sent', tone: 'success', icon: CircleCheck },
  failed: { label: 'Failed', tone: 'critical', icon: CircleAlert },
} as const;

const TRIGGER_LABELS = { nightly: 'Nightly', manual: 'Run by hand' };

function describeContents(erpExport: ErpExport): string {
  const { status, recordCount, partCount, sentPartCount } = erpExport;
  if (status !== 'pending') {
    return formatCount(recordCount, 'record');
  }
  return partCount === 0
    ? 'preparing'
    : `${sentPartCount} of ${formatCount(partCount, 'part')} sent`;
}

export function ErpExportRow({ erpExport }: { erpExport: ErpExport }) {
  const now = useNow();
  const { label, tone, icon } = STATUS_STYLES[erpExport.status];
  return (
    <View>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={formatDateTime(erpExport.at, now)}
        subtitle={`${TRIGGER_LABELS[erpExport.trigger]} · ${describeContents(erpExport)}`}
        trailing={<Pill label={label} tone={tone} />}
      />
      {erpExport.failureReason && (
        <View style={styles.failure}>
          <Notice tone="critical" message={erpExport.failureReason} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingBottom: spacing.md },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { FormText } from '../../../components/form/FormFields';
import { formatRecordSite } from '../../../components/fuel/formatFigures';
import { Button, Notice, Sheet, useConfirm } from '../../../components/ui';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { rejectionSchema } from '../../../rules/fuelForms';
import { buildRejection } from '../../../rules/validation';
import type { ValidatedRecord } from '../../../types/fuel';
import { getDetailRoute } from '../detailRoute';
import { useAuthorName } from '../useAuthorName';

interface RejectSheetProps {
  record: ValidatedRecord;
  noun: string;
  onClose(): void;
  onRejected(): void;
}

export function RejectSheet({
  record,
  noun,
  onClose,
  onRejected,
}: RejectSheetProps) {
  const confirm = useConfirm();
  const authorName = useAuthorName(record.userId);
  const { name, params } = getDetailRoute(record);
  const form = useDraftForm({
    formKey: `validation-reject:${record.id}`,
    title: `Reject ${noun} at ${record.siteCode}`,
    route: { name, params: { ...params, isRejecting: true } },
    schema: rejectionSchema,
    defaultValues: { reason: '' },
  });

  async function closeSheet(): Promise<void> {
    const canDiscard =
      !form.hasInput ||
      (await confirm({
        title: 'Discard your reason?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        destructive: true,
      }));
    if (canDiscard && (await form.discard())) {
      onClose();
    }
  }

  const rejectRecord = () =>
    form.submit(({ reason }) => buildRejection(record, reason), onRejected);

  return (
    <Sheet
      visible
      title={`Reject ${noun}`}
      subtitle={formatRecordSite(record)}
      onClose={closeSheet}
      submitCount={form.formState.submitCount}
      actions={
        <Button
          variant="destructiveFilled"
          label={`Reject ${noun}`}
          loading={form.isSaving}
          onPress={rejectRecord}
        />
      }
    >
      {form.error && (
        <Notice tone="critical" icon={CircleAlert} message={form.error} />
      )}
      <FormText
        control={form.control}
        name="reason"
        label="Reason"
        required
        multiline
        autoFocus
        hint={record.userId ? `${authorName} will see this.` : undefined}
      />
    </Sheet>
  );
}

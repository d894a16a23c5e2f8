import Trash from 'lucide-react-native/icons/trash';
import { Button, useConfirm, useToast } from '../../../components/ui';
import { useSiteSummary } from '../../../hooks/useSites';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { getSiteDeletionError } from '../../../rules/sites';
import type { Site } from '../../../types/records';

interface DeleteSiteButtonProps {
  site: Site;
  onDeleted(): void;
}

export function DeleteSiteButton({ site, onDeleted }: DeleteSiteButtonProps) {
  const confirm = useConfirm();
  const showToast = useToast();
  const { submit, isSubmitting } = useSubmitMutation();
  const openTicketCount = useSiteSummary(site.id)?.openTicketCount ?? 0;

  async function deleteSite(): Promise<void> {
    const deletionError = getSiteDeletionError(openTicketCount);
    if (deletionError !== null) {
      await confirm({
        title: `${site.code} can't be deleted`,
        message: deletionError,
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    const isConfirmed = await confirm({
      title: `Delete ${site.code}?`,
      message:
        'Its planned tasks are cancelled and its alarms cleared. Its history is kept. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await submit({
      type: 'site.delete',
      payload: { id: site.id },
    });
    if (result.isSuccess) {
      showToast('Site deleted');
      onDeleted();
    } else {
      showToast(result.message, 'critical');
    }
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label="Delete site"
      loading={isSubmitting}
      onPress={deleteSite}
    />
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { Button, useConfirm, useToast } from '../../../components/ui';
import { useSiteSummary } from '../../../hooks/useSites';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { getSiteDeletionError } from '../../../rules/sites';
import type { Site } from '../../../types/records';

interface DeleteSiteButtonProps {
  site: Site;
  /** Deletes the editor's draft, which would otherwise outlive `site`. */
  discardDraft(): Promise<boolean>;
}

export function DeleteSiteButton({
  site,
  discardDraft,
}: DeleteSiteButtonProps) {
  const navigation = useNavigation();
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
    if (!isConfirmed || !(await discardDraft())) {
      return;
    }
    const result = await submit({
      type: 'site.delete',
      payload: { id: site.id },
    });
    if (result.isSuccess) {
      showToast('Site deleted');
      navigation.dispatch(StackActions.popToTop());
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

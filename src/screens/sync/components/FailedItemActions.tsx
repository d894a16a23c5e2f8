import { useNavigation } from '@react-navigation/native';
import {
  Button,
  ButtonRow,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useSyncQueue } from '../../../hooks/useSyncQueue';
import type { QueueItem } from '../../../types/outbox';
import { getUserMessage } from '../../../utils/errors';
import { createOpenFormAction } from '../formRoute';

interface FailedItemActionsProps {
  item: QueueItem;
  /** Called when an action has succeeded; for Edit, before the form opens. */
  onHandled?(): void;
}

const DISCARD_CHANGE = {
  title: 'Discard this change?',
  message:
    'It was never saved on the server. What you entered, and its photos, will be deleted from this phone.',
};

const DISCARD_PHOTO = {
  title: 'Discard the photo?',
  message:
    'The photo that could not be sent will be deleted from this phone. The rest of the change is kept.',
};

export function FailedItemActions({ item, onHandled }: FailedItemActionsProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { retry, discard, edit } = useSyncQueue();
  const showError = (error: unknown) =>
    showToast(getUserMessage(error), 'critical');

  async function retryItem(): Promise<void> {
    await retry(item.id);
    onHandled?.();
  }

  async function editItem(): Promise<void> {
    const route = await edit(item.id);
    onHandled?.();
    navigation.dispatch(createOpenFormAction(route));
  }

  async function discardItem(): Promise<void> {
    const isConfirmed = await confirm({
      ...(item.isPhotoFailure ? DISCARD_PHOTO : DISCARD_CHANGE),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (isConfirmed) {
      await discard(item.id);
      showToast(item.isPhotoFailure ? 'Photo discarded' : 'Change discarded');
      onHandled?.();
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="destructive"
        label="Discard"
        onPress={() => discardItem().catch(showError)}
      />
      <Button
        variant={item.canEdit ? 'secondary' : 'primary'}
        label="Retry"
        onPress={() => retryItem().catch(showError)}
      />
      {item.canEdit && (
        <Button label="Edit" onPress={() => editItem().catch(showError)} />
      )}
    </ButtonRow>
  );
}

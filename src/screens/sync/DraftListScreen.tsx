import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  StackPage,
  useConfirm,
  useToast,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDrafts } from '../../hooks/useDrafts';
import { useNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Draft } from '../../types/outbox';
import type { ScreenProps } from '../../types/routes';
import { getUserMessage } from '../../utils/errors';
import { formatRelativeTime } from '../../utils/formatTime';
import { createOpenFormAction } from './formRoute';

interface DraftRowProps {
  draft: Draft;
  onOpen(draft: Draft): void;
  onDiscard(draft: Draft): void;
}

function DraftRow({ draft, onOpen, onDiscard }: DraftRowProps) {
  const editedTime = formatRelativeTime(draft.updatedAt, useNow());
  const { title } = draft.content;
  return (
    <ListRow
      title={title}
      subtitle={
        draft.replacesMutationId === null
          ? `Edited ${editedTime}`
          : `Corrects an unsent change · edited ${editedTime}`
      }
      leading={<IconTile icon={FilePen} />}
      onPress={() => onOpen(draft)}
      action={
        <IconButton
          variant="plain"
          color="critical"
          icon={Trash}
          accessibilityLabel={`Discard ${title}`}
          onPress={() => onDiscard(draft)}
        />
      }
    />
  );
}

const getKey = (draft: Draft) => draft.id;

export function DraftListScreen({ navigation }: ScreenProps<'Drafts'>) {
  const { drafts, resume, discard } = useDrafts();
  const isHydrated = useAppSelector(state => state.syncStatus.isHydrated);
  const confirm = useConfirm();
  const showToast = useToast();

  const openDraft = useStableCallback((draft: Draft) =>
    navigation.dispatch(createOpenFormAction(resume(draft.id))),
  );

  const discardDraft = useStableCallback(async (draft: Draft) => {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: `What you entered in “${draft.content.title}” will be lost.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await discard(draft.id);
      showToast('Draft discarded');
    } catch (error) {
      showToast(getUserMessage(error), 'critical');
    }
  });

  const renderItem = useCallback(
    (draft: Draft) => (
      <DraftRow draft={draft} onOpen={openDraft} onDiscard={discardDraft} />
    ),
    [openDraft, discardDraft],
  );

  return (
    <StackPage
      title="Drafts"
      subtitle="Only on this phone until you submit them"
      onBack={navigation.goBack}
      scroll={false}
    >
      <VirtualList
        variant="rows"
        items={drafts}
        getKey={getKey}
        renderItem={renderItem}
        loading={!isHydrated}
        empty={
          <EmptyState
            icon={FilePen}
            title="No drafts"
            message="A form that you leave unfinished is kept here, so that you can carry on later."
          />
        }
      />
    </StackPage>
  );
}

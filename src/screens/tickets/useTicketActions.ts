import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useConfirm, useToast, type SheetAction } from '../../components/ui';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { TicketStarter } from '../../hooks/useStartTicket';
import { useSubmitMutation } from '../../hooks/useSubmitMutation';
import { useTicketFacts } from '../../hooks/useTicketFacts';
import {
  checkTransition,
  type TicketAction,
} from '../../rules/ticketTransitions';
import type { Ticket } from '../../types/records';
import type { TicketNoteAction } from '../../types/routes/tickets';
import { getActionLayout } from './actionLayout';

const CLOSE_CONFIRMATION = {
  title: 'Close this ticket?',
  message: 'A closed ticket cannot be reopened.',
  confirmLabel: 'Close ticket',
  cancelLabel: 'Not yet',
};

interface TicketActionOptions {
  ticket: Ticket;
  starter: TicketStarter;
  onAssign(): void;
}

export interface TicketActions {
  barActions: SheetAction[];
  menuActions: SheetAction[];
}

export function useTicketActions({
  ticket,
  starter,
  onAssign,
}: TicketActionOptions): TicketActions {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  const facts = useTicketFacts(ticket);
  const { id } = ticket;

  async function startTicket(): Promise<void> {
    // The page's `LocationNotice` explains a missing position.
    if ((await starter.location.getPosition()) === null) {
      return;
    }
    const result = await starter.start();
    if (result.isSuccess) {
      showToast('Work started');
    } else {
      showToast(result.message, 'critical');
    }
  }

  // Stable, so that it sees a change that arrives while the confirmation is open.
  const submitClose = useStableCallback(async () => {
    const error = checkTransition('close', facts);
    if (error !== null) {
      await confirm({
        title: "Can't close this ticket",
        message: error.message,
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    const result = await submit({
      type: 'ticket.close',
      payload: { id, baseUpdateId: ticket.statusUpdateId },
    });
    if (result.isSuccess) {
      showToast('Ticket closed');
    } else {
      showToast(result.message, 'critical');
    }
  });

  async function closeTicket(): Promise<void> {
    const isRefused = checkTransition('close', facts) !== null;
    if (isRefused || (await confirm(CLOSE_CONFIRMATION))) {
      await submitClose();
    }
  }

  async function deleteTicket(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this ticket?',
      message: 'It will be removed for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await submit({ type: 'ticket.delete', payload: { id } });
    if (result.isSuccess) {
      showToast('Ticket deleted');
      navigation.goBack();
    } else {
      showToast(result.message, 'critical');
    }
  }

  function openNoteForm(action: TicketNoteAction): void {
    navigation.navigate('TicketNote', { ticketId: id, action });
  }

  const controls: Record<TicketAction, SheetAction> = {
    assign: {
      label: ticket.assigneeId === null ? 'Assign' : 'Reassign',
      icon: UserCheck,
      onPress: onAssign,
    },
    start: { label: 'Start work', icon: Play, onPress: startTicket },
    comment: {
      label: 'Add update',
      icon: Camera,
      onPress: () => openNoteForm('comment'),
    },
    resolve: {
      label: 'Resolve',
      icon: Check,
      onPress: () => openNoteForm('resolve'),
    },
    close: { label: 'Close ticket', icon: CheckCheck, onPress: closeTicket },
    reopen: {
      label: 'Reopen',
      icon: RotateCcw,
      onPress: () => openNoteForm('reopen'),
    },
    cancel: {
      label: 'Cancel ticket',
      icon: Ban,
      destructive: true,
      onPress: () => openNoteForm('cancel'),
    },
    edit: {
      label: 'Edit ticket',
      icon: Pencil,
      onPress: () => navigation.navigate('TicketEdit', { ticketId: id }),
    },
    delete: {
      label: 'Delete ticket',
      icon: Trash,
      destructive: true,
      onPress: deleteTicket,
    },
  };
  const { barActions, menuActions } = getActionLayout(facts);
  const toControls = (actions: TicketAction[]) =>
    actions.map(action => controls[action]);
  return {
    barActions: toControls(barActions),
    menuActions: toControls(menuActions).sort(
      (left, right) =>
        Number(left.destructive ?? false) - Number(right.destructive ?? false),
    ),
  };
}

import BellOff from 'lucide-react-native/icons/bell-off';
import { shallowEqual } from 'react-redux';
import { Notice, useConfirm, useToast } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { selectCancellableClearedTickets } from '../../../redux/tickets/selectors';
import { MAX_MUTATIONS_PER_SUBMIT } from '../../../rules/limits';
import type { MutationInput } from '../../../types/mutations';
import type { Ticket } from '../../../types/records';
import { splitIntoChunks } from '../../../utils/arrays';
import { formatCount } from '../../../utils/formatText';

const CANCEL_REASON = 'The alarm cleared before work started';

function buildCancelMutation({ id, statusUpdateId }: Ticket): MutationInput {
  return {
    type: 'ticket.cancel',
    payload: { id, baseUpdateId: statusUpdateId, text: CANCEL_REASON },
  };
}

export function useCancellableClearedTickets(
  tickets: readonly Ticket[],
): readonly Ticket[] {
  return useAppSelector(
    state => selectCancellableClearedTickets(state, tickets),
    shallowEqual,
  );
}

/** Offers to cancel `tickets`, which come from `useCancellableClearedTickets`. */
export function ClearedTicketsNotice({
  tickets,
}: {
  tickets: readonly Ticket[];
}) {
  const confirm = useConfirm();
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  const ticketCount = formatCount(tickets.length, 'ticket');

  // An alarm may be raised again, or work may start, while the dialog is open.
  const cancelTickets = useStableCallback(async (confirmedIds: Set<string>) => {
    const mutations = tickets
      .filter(({ id }) => confirmedIds.has(id))
      .map(buildCancelMutation);
    for (const chunk of splitIntoChunks(mutations, MAX_MUTATIONS_PER_SUBMIT)) {
      const result = await submit(chunk);
      if (!result.isSuccess) {
        showToast(result.message, 'critical');
        return;
      }
    }
    showToast(`${formatCount(mutations.length, 'ticket')} cancelled`);
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Cancel ${ticketCount}?`,
      message: `The reason will be “${CANCEL_REASON}”. This cannot be undone.`,
      confirmLabel: `Cancel ${ticketCount}`,
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (isConfirmed) {
      await cancelTickets(new Set(tickets.map(({ id }) => id)));
    }
  }

  return (
    <Notice
      tone="success"
      icon={BellOff}
      message={`Cancel ${ticketCount} whose alarm cleared before work started`}
      onPress={confirmCancellation}
    />
  );
}

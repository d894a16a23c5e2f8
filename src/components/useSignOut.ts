import { useRuntime } from '../hooks/useRuntime';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { getUserMessage } from '../utils/errors';
import { formatCount } from '../utils/formatText';
import { useConfirm, useToast } from './ui';

/** Returns a function that signs out after a confirmation, which warns about unsent work. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useRuntime();
  const { pendingCount, failedCount } = useSyncStatus();
  const confirm = useConfirm();
  const showToast = useToast();
  const unsentCount = pendingCount + failedCount;

  return async () => {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
            message:
              'Your team will not see this work until you sign in again on this phone.',
            confirmLabel: 'Sign out anyway',
            destructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'You will need a connection to sign in again.',
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) {
      await signOut().catch((error: unknown) =>
        showToast(getUserMessage(error), 'critical'),
      );
    }
  };
}

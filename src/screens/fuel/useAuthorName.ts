import { useRecord } from '../../hooks/useRecords';

export const UNKNOWN_USER_NAME = 'A colleague';

/** A null `userId` is a reading that the monitoring system sent. */
export function useAuthorName(userId: string | null): string {
  const user = useRecord('user', userId);
  return userId === null
    ? 'Monitoring system'
    : (user?.name ?? UNKNOWN_USER_NAME);
}

import { useRecord } from '../../hooks/useRecords';
import { UNKNOWN_USER_NAME } from '../../utils/formatText';

/** A null `userId` is a reading that the monitoring system sent. */
export function useAuthorName(userId: string | null): string {
  const user = useRecord('user', userId);
  return userId === null
    ? 'Monitoring system'
    : (user?.name ?? UNKNOWN_USER_NAME);
}

import { lightFormat } from 'date-fns/lightFormat';
import type { ListSection } from '../../components/ui';
import type { Notification } from '../../types/records';
import { groupBy } from '../../utils/arrays';
import { formatDay } from '../../utils/formatTime';

/** `YYYY-MM-DD` in the device's time zone, which is also that of the displayed times. */
export function getDeviceDate(timeMs: number): string {
  return lightFormat(timeMs, 'yyyy-MM-dd');
}

/** One section per day, in the order of `notifications`. */
export function groupByDay(
  notifications: readonly Notification[],
  today: string,
): ListSection<Notification>[] {
  const days = groupBy(notifications, ({ createdAt }) =>
    getDeviceDate(Date.parse(createdAt)),
  );
  return [...days].map(([date, items]) => {
    const unreadCount = items.filter(({ readAt }) => readAt === null).length;
    return {
      key: date,
      title: formatDay(date, today),
      detail: unreadCount > 0 ? `${unreadCount} unread` : undefined,
      items,
    };
  });
}

import { RowGroup, SwitchRow, Text, useToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import type { Notification, Role } from '../../../types/records';

interface Toggle {
  label: string;
  kinds: Notification['kind'][];
}

const CRITICAL_ALARMS: Toggle = {
  label: 'Critical alarms',
  kinds: ['critical_alarm'],
};
const REJECTED_ENTRIES: Toggle = {
  label: 'My rejected fills and readings',
  kinds: ['fill_rejected', 'reading_rejected'],
};

const TOGGLES_BY_ROLE: Record<Role, Toggle[]> = {
  technician: [
    CRITICAL_ALARMS,
    { label: 'Tickets assigned to me', kinds: ['ticket_assigned'] },
    { label: 'Tasks assigned to me', kinds: ['task_assigned'] },
    { label: 'Tasks due tomorrow', kinds: ['task_reminder'] },
    REJECTED_ENTRIES,
  ],
  supervisor: [
    CRITICAL_ALARMS,
    { label: 'Overdue tickets', kinds: ['ticket_overdue'] },
    { label: 'Resolved tickets', kinds: ['ticket_resolved'] },
    { label: 'Flagged fuel fills', kinds: ['fill_flagged'] },
    { label: 'Work that needs reassigning', kinds: ['work_returned'] },
    REJECTED_ENTRIES,
  ],
};

export function NotificationToggles() {
  const { id, role, mutedNotificationKinds: mutedKinds } = useCurrentUser();
  const { submit } = useSubmitMutation();
  const showToast = useToast();

  async function setEnabled({ kinds }: Toggle, isEnabled: boolean) {
    const otherKinds = mutedKinds.filter(kind => !kinds.includes(kind));
    const mutedNotificationKinds = isEnabled
      ? otherKinds
      : [...otherKinds, ...kinds];
    const result = await submit({
      type: 'user.update',
      payload: { id, mutedNotificationKinds },
    });
    if (!result.isSuccess) {
      showToast(result.message, 'critical');
    }
  }

  return (
    <>
      <RowGroup>
        {TOGGLES_BY_ROLE[role].map(toggle => (
          <SwitchRow
            key={toggle.label}
            label={toggle.label}
            value={!toggle.kinds.some(kind => mutedKinds.includes(kind))}
            onChange={isEnabled => setEnabled(toggle, isEnabled)}
          />
        ))}
      </RowGroup>
      <Text variant="caption">
        These control banners and emails. Everything still appears in your
        notification list.
      </Text>
    </>
  );
}

import { useSubmitMutation } from '../../hooks/useSubmitMutation';
import { useConfirm, useToast } from '../ui';

interface AlarmActions {
  acknowledgeAlarm(): Promise<void>;
  /** Asks for confirmation first. */
  clearAlarm(): Promise<void>;
}

export function useAlarmActions(alarmId: string): AlarmActions {
  const { submit } = useSubmitMutation();
  const confirm = useConfirm();
  const showToast = useToast();

  async function submitAction(
    type: 'alarm.acknowledge' | 'alarm.clear',
    successMessage: string,
  ): Promise<void> {
    const result = await submit({ type, payload: { id: alarmId } });
    if (result.isSuccess) {
      showToast(successMessage);
    } else {
      showToast(result.message, 'critical');
    }
  }

  async function clearAlarm(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this alarm?',
      message:
        "It stops counting against the site's health. A ticket raised for it stays open.",
      confirmLabel: 'Clear',
    });
    if (isConfirmed) {
      await submitAction('alarm.clear', 'Alarm cleared');
    }
  }

  return {
    acknowledgeAlarm: () =>
      submitAction('alarm.acknowledge', 'Alarm acknowledged'),
    clearAlarm,
  };
}

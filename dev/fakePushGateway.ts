import type { PushGateway } from '../src/services/pushGateway';
import type { Notification } from '../src/types/records';
import { createEmitter } from '../src/utils/emitter';
import { createId } from '../src/utils/ids';

type EventDetails = Pick<Notification, 'userId' | 'targetId' | 'body'>;

export interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
  emitAssignment(details: EventDetails): void;
  emitTaskReminder(details: EventDetails): void;
  emitCriticalAlarm(details: EventDetails): void;
}

/** Pass it to `createAppRuntime` as `pushGateway`. It delivers nothing before `register`. */
export function createFakePushGateway(): FakePushGateway {
  const notifications = createEmitter<Notification>();
  const registeredTokens: string[] = [];

  function createEventEmitter(
    event: Pick<Notification, 'kind' | 'title' | 'targetEntity'>,
  ): (details: EventDetails) => void {
    return details => {
      if (registeredTokens.length > 0) {
        notifications.emit({
          ...event,
          ...details,
          id: createId(),
          siteId: null,
          createdAt: new Date().toISOString(),
          readAt: null,
        });
      }
    };
  }

  return {
    registeredTokens,
    register: token => registeredTokens.push(token),
    onMessage: notifications.subscribe,
    emitAssignment: createEventEmitter({
      kind: 'ticket_assigned',
      title: 'Ticket assigned to you',
      targetEntity: 'ticket',
    }),
    emitTaskReminder: createEventEmitter({
      kind: 'task_reminder',
      title: 'Task due tomorrow',
      targetEntity: 'scheduledTask',
    }),
    emitCriticalAlarm: createEventEmitter({
      kind: 'critical_alarm',
      title: 'Critical alarm',
      targetEntity: 'alarm',
    }),
  };
}

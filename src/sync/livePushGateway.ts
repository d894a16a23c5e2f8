import type { PushGateway } from '../services/pushGateway';
import type { Notification } from '../types/records';
import { createEmitter } from '../utils/emitter';
import type { LiveConnection } from './liveConnection';

export interface LivePushGateway extends PushGateway {
  /** Called by the puller for each newly arrived unread notification. */
  deliver(notification: Notification): void;
}

/** The gateway without a vendor: the live connection prompts a pull, which brings the message. */
export function createLivePushGateway(
  connection: LiveConnection,
): LivePushGateway {
  const notifications = createEmitter<Notification>();
  return {
    register: token => connection.connect(token),
    onMessage: notifications.subscribe,
    deliver: notifications.emit,
  };
}

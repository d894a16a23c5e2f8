import type { Notification } from '../types/records';

export type PushHandler = (notification: Notification) => void;

/** Delivers notifications to the running app. A push vendor's SDK would implement this. */
export interface PushGateway {
  /** Starts delivery for the user whom `token` identifies. */
  register(token: string): void;
  /** Returns the unsubscribe function. */
  onMessage(handler: PushHandler): () => void;
}

import type { components } from '../api/schema';

export type Mutation = components['schemas']['SyncMutation'];
export type MutationType = Mutation['type'];
export type MutationOf<T extends MutationType> = Extract<Mutation, { type: T }>;
export type PayloadOf<T extends MutationType> = MutationOf<T>['payload'];

/** What a screen submits. The outbox adds `id`, `occurredAt` and `clockOffsetMs`. */
export type MutationInput = {
  [T in MutationType]: Pick<MutationOf<T>, 'type' | 'payload' | 'location'>;
}[MutationType];

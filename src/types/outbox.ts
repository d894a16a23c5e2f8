import type { Mutation } from './mutations';
import type { EntityName, PhotoOwnerType } from './records';

/** The route that reopens a form. `params` must be JSON. */
export interface FormRoute {
  name: string;
  params?: object;
}

/** A form's content, with what is needed to reopen the form. */
export interface FormContent {
  /** Identifies the form and its subject, e.g. `ticket-comment:<ticketId>`. */
  formKey: string;
  title: string;
  route: FormRoute;
  /** The id of the record that the form creates, fixed when the form first opens. */
  recordId: string;
  /** The fields that differ from the form's default values. */
  values: Record<string, unknown>;
}

export interface Draft {
  id: string;
  content: FormContent;
  updatedAt: string;
  /** Set if the draft edits a failed mutation, which submitting it replaces. */
  replacesMutationId: string | null;
}

export interface MutationDescription {
  title: string;
  subtitle?: string;
}

/**
 * `acknowledged`: the server has applied it. `confirmed`: the replica contains its effect, and it
 * waits only for its photos. Neither is stored: after a restart the entry is sent again, and the
 * server recognises its id.
 */
export type OutboxStatus = 'pending' | 'acknowledged' | 'confirmed' | 'failed';

export interface OutboxEntry {
  /** The mutation's id. */
  id: string;
  /** The sending order, independent of the device clock. */
  sequence: number;
  mutation: Mutation;
  status: OutboxStatus;
  failureReason: string | null;
  target: { entity: EntityName; id: string };
  createdIds: string[];
  dependencyIds: string[];
  photoIds: string[];
  description: MutationDescription;
  form: FormContent | null;
}

export interface QueuedPhoto {
  id: string;
  ownerType: PhotoOwnerType;
  ownerId: string;
  lat: number;
  lng: number;
  takenAt: string;
  mimeType: string;
  /** The draft that keeps the photo until a mutation names it. */
  draftId: string | null;
  /** True if the photo uploads before a mutation names it. */
  uploadsImmediately: boolean;
  status: 'pending' | 'uploaded' | 'failed';
  failureReason: string | null;
}

/** Changes to the user's unsent work, by id. Null removes the item. */
export interface WorkChanges {
  entries?: Record<string, OutboxEntry | null>;
  photos?: Record<string, QueuedPhoto | null>;
  drafts?: Record<string, Draft | null>;
}

/**
 * `waiting`: not sent yet. `uploading`: applied, with photos still to send. `blocked`: depends on
 * a failed item. `failed`: the server refused the mutation or one of its photos.
 */
export type QueueItemState = 'waiting' | 'uploading' | 'blocked' | 'failed';

/** One user action in the sync queue. */
export interface QueueItem extends MutationDescription {
  id: string;
  mutation: Mutation;
  target: OutboxEntry['target'];
  state: QueueItemState;
  /** Why the item is failed or blocked, in the user's words. */
  reason: string | null;
  photoIds: string[];
  unsentPhotoCount: number;
  /** True if only photos failed, so that discarding removes only them. */
  isPhotoFailure: boolean;
  canEdit: boolean;
}

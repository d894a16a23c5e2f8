import { createAction } from '@reduxjs/toolkit';
import type { WorkChanges } from '../types/outbox';

/** Resets every per-user slice. The payload is the next user's id, or null. */
export const workspaceSwitched = createAction<string | null>(
  'workspace/switched',
);

/** Outbox entries, photos or drafts were read from storage or written to it. */
export const workStored = createAction<WorkChanges>('workspace/workStored');

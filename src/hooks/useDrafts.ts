import { useMemo } from 'react';
import { selectDrafts } from '../redux/drafts/selectors';
import type { Draft, FormRoute } from '../types/outbox';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export interface DraftList {
  /** Newest first. */
  drafts: readonly Draft[];
  /** Returns the route of the form, which opens with the draft. */
  resume(draftId: string): FormRoute;
  discard(draftId: string): Promise<void>;
}

export function useDrafts(): DraftList {
  const { getWorkspace } = useRuntime();
  const drafts = useAppSelector(selectDrafts);
  const actions = useMemo<Omit<DraftList, 'drafts'>>(
    () => ({
      resume: draftId => getWorkspace().drafts.resume(draftId),
      discard: draftId => getWorkspace().drafts.discard(draftId),
    }),
    [getWorkspace],
  );
  return { drafts, ...actions };
}

import type { Draft } from '../../types/outbox';
import { compareTimestamps } from '../../utils/arrays';
import { createSortedView } from '../../utils/tableViews';
import type { RootState } from '../rootReducer';

const getSortedDrafts = createSortedView<Draft>((left, right) =>
  compareTimestamps(right.updatedAt, left.updatedAt),
);

/** Newest first. */
export function selectDrafts(state: RootState): readonly Draft[] {
  return getSortedDrafts(state.drafts.table);
}

/** The draft that a form opens with: the requested one, else its newest ordinary draft. */
export function selectFormDraft(
  state: RootState,
  formKey: string,
): Draft | undefined {
  const drafts = selectDrafts(state).filter(
    draft => draft.content.formKey === formKey,
  );
  return (
    drafts.find(draft => draft.id === state.drafts.requestedId) ??
    drafts.find(draft => draft.replacesMutationId === null)
  );
}

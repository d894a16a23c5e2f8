import { draftRequested } from '../redux/drafts/slice';
import { selectDrafts } from '../redux/drafts/selectors';
import type { Draft, FormRoute } from '../types/outbox';
import { UserFacingError } from '../utils/errors';
import type { WorkspaceContext } from './context';
import type { WorkStore } from './workStore';

export type DraftInput = Omit<Draft, 'updatedAt'>;

export class Drafts {
  private readonly context: WorkspaceContext;
  private readonly work: WorkStore;
  private readonly latestVersions = new Map<string, Draft>();

  constructor(context: WorkspaceContext, work: WorkStore) {
    this.context = context;
    this.work = work;
  }

  /** Saves that queue up behind a slow write collapse into one, with the latest values. */
  save(input: DraftInput): Promise<void> {
    const updatedAt = new Date(
      this.context.environment.getTime(),
    ).toISOString();
    // Form libraries mutate their values in place.
    const content = JSON.parse(JSON.stringify(input.content));
    this.latestVersions.set(input.id, { ...input, content, updatedAt });
    return this.work.commit(({ drafts }) => {
      const draft = this.latestVersions.get(input.id);
      return draft && draft !== drafts.table.get(draft.id)
        ? { drafts: { [draft.id]: draft } }
        : {};
    });
  }

  async discard(draftId: string): Promise<void> {
    this.latestVersions.delete(draftId);
    await this.work.commit(({ drafts }) =>
      drafts.table.get(draftId) ? { drafts: { [draftId]: null } } : {},
    );
    await this.work.removeUnusedPhotos(photo => photo.draftId === draftId);
  }

  /** Makes the draft's form open with it, and returns the route to navigate to. */
  resume(draftId: string): FormRoute {
    const draft = this.context.getState().drafts.table.get(draftId);
    if (draft === undefined) {
      throw new UserFacingError('This draft no longer exists.');
    }
    this.context.dispatch(draftRequested(draftId));
    return draft.content.route;
  }

  /**
   * Reopens a failed mutation's form. The mutation stays in the outbox, and its dependents keep
   * waiting, until the form is submitted in its place.
   */
  async editFailedEntry(mutationId: string): Promise<FormRoute> {
    const state = this.context.getState();
    const entry = state.outbox.entries.find(({ id }) => id === mutationId);
    if (entry?.status !== 'failed' || entry.form === null) {
      throw new UserFacingError('This item can no longer be edited.');
    }
    const existingDraft = selectDrafts(state).find(
      draft => draft.replacesMutationId === mutationId,
    );
    const id = existingDraft?.id ?? this.context.environment.createId();
    if (existingDraft === undefined) {
      await this.save({
        id,
        content: entry.form,
        replacesMutationId: mutationId,
      });
    }
    return this.resume(id);
  }
}

import { selectDrafts } from '../redux/drafts/selectors';
import type { RootState } from '../redux/rootReducer';
import { MAX_MUTATIONS_PER_SUBMIT } from '../rules/limits';
import { createOutboxEntry, listUnsentPhotos } from '../rules/outbox';
import { createRecordReader } from '../rules/tables';
import type { Mutation, MutationInput } from '../types/mutations';
import type { OutboxEntry, QueuedPhoto, WorkChanges } from '../types/outbox';
import { UserFacingError } from '../utils/errors';
import type { WorkspaceContext } from './context';
import type { DraftInput } from './drafts';
import type { PhotoFiles } from './photoFiles';
import { indexById, markRemoved, type WorkStore } from './workStore';

function findEntry(
  state: RootState,
  mutationId: string | null | undefined,
): OutboxEntry | undefined {
  return mutationId
    ? state.outbox.entries.find(entry => entry.id === mutationId)
    : undefined;
}

function listFailedPhotos(state: RootState, entry: OutboxEntry): QueuedPhoto[] {
  return listUnsentPhotos(entry, state.outbox.photos).filter(
    photo => photo.status === 'failed',
  );
}

function removeEditDrafts(state: RootState, mutationId: string): WorkChanges {
  const drafts = selectDrafts(state).filter(
    draft => draft.replacesMutationId === mutationId,
  );
  return { drafts: markRemoved(drafts) };
}

/** A correction keeps the id that other entries reference, and the time and location of the original work. */
function correctMutation(original: Mutation, input: MutationInput): Mutation {
  return {
    ...original,
    payload: input.payload,
    location: original.location ?? input.location,
  } as Mutation;
}

/** The user's operations on the outbox. Each resolves once its change is stored. */
export class Outbox {
  private readonly context: WorkspaceContext;
  private readonly work: WorkStore;
  private readonly files: PhotoFiles;
  private readonly onChange: () => void;

  constructor(
    context: WorkspaceContext,
    work: WorkStore,
    files: PhotoFiles,
    onChange: () => void,
  ) {
    this.context = context;
    this.work = work;
    this.files = files;
    this.onChange = onChange;
  }

  /** Stores `inputs` and removes `draft` in one transaction. Resolves with the mutations' ids. */
  async submit(
    inputs: MutationInput | readonly MutationInput[],
    draft?: DraftInput,
  ): Promise<string[]> {
    // The copy drops `undefined` and detaches the payloads from the form's mutable values.
    const copy: { inputs: MutationInput[]; draft?: DraftInput } = JSON.parse(
      JSON.stringify({ inputs: [inputs].flat(), draft }),
    );
    if (copy.inputs.length > MAX_MUTATIONS_PER_SUBMIT) {
      throw new UserFacingError(
        `Save at most ${MAX_MUTATIONS_PER_SUBMIT} items at a time.`,
      );
    }
    let entries: OutboxEntry[] = [];
    let replacedEntry: OutboxEntry | undefined;
    await this.work.commit(state => {
      const original = findEntry(state, draft?.replacesMutationId);
      replacedEntry = original?.status === 'failed' ? original : undefined;
      entries = this.buildEntries(state, copy, replacedEntry);
      return {
        entries: {
          ...markRemoved(replacedEntry ? [replacedEntry] : []),
          ...indexById(entries),
        },
        drafts: markRemoved(draft ? [draft] : []),
      };
    });
    this.onChange();
    if (draft) {
      await this.work.removeUnusedPhotos(
        ({ id, draftId }) =>
          draftId === draft.id || replacedEntry?.photoIds.includes(id) === true,
      );
    }
    return entries.map(entry => entry.id);
  }

  /** Queues a failed mutation, or its failed photos, again. */
  async retry(mutationId: string): Promise<void> {
    const reset = { status: 'pending', failureReason: null } as const;
    await this.work.commit(state => {
      const entry = findEntry(state, mutationId);
      if (entry === undefined) {
        return {};
      }
      const photos = indexById(
        listFailedPhotos(state, entry).map(photo => ({ ...photo, ...reset })),
      );
      return entry.status === 'failed'
        ? {
            ...removeEditDrafts(state, mutationId),
            entries: { [entry.id]: { ...entry, ...reset } },
            photos,
          }
        : { photos };
    });
    this.onChange();
  }

  /** Deletes a failed mutation with its photos; of any other mutation, only the failed photos. */
  async discard(mutationId: string): Promise<void> {
    let photoIds: string[] = [];
    let failedPhotos: QueuedPhoto[] = [];
    await this.work.commit(state => {
      const entry = findEntry(state, mutationId);
      if (entry?.status === 'failed') {
        photoIds = entry.photoIds;
        return {
          ...removeEditDrafts(state, mutationId),
          entries: markRemoved([entry]),
        };
      }
      failedPhotos = entry ? listFailedPhotos(state, entry) : [];
      return { photos: markRemoved(failedPhotos) };
    });
    await this.files.deleteFiles(failedPhotos.map(photo => photo.id));
    await this.work.removeUnusedPhotos(photo => photoIds.includes(photo.id));
    this.onChange();
  }

  /** Removes the entries whose effect is in the replica and whose photos have arrived. */
  async removeFinishedEntries(): Promise<void> {
    let finishedEntries: OutboxEntry[] = [];
    await this.work.commit(({ outbox }) => {
      finishedEntries = outbox.entries.filter(
        entry =>
          entry.status === 'confirmed' &&
          listUnsentPhotos(entry, outbox.photos).length === 0,
      );
      return { entries: markRemoved(finishedEntries) };
    });
    const photoIds = new Set(finishedEntries.flatMap(entry => entry.photoIds));
    await this.work.removeUnusedPhotos(photo => photoIds.has(photo.id));
  }

  private buildEntries(
    state: RootState,
    { inputs, draft }: { inputs: MutationInput[]; draft?: DraftInput },
    replacedEntry: OutboxEntry | undefined,
  ): OutboxEntry[] {
    const { environment } = this.context;
    const records = createRecordReader(state.replica.local);
    const occurredAt = new Date(environment.getTime()).toISOString();
    const clockOffsetMs = state.syncStatus.clockOffsetMs ?? undefined;
    const nextSequence = (state.outbox.entries.at(-1)?.sequence ?? 0) + 1;
    // Editing one of several mutations would submit the others a second time.
    const form = draft && inputs.length === 1 ? draft.content : null;
    const correction = inputs.find(
      input => input.type === replacedEntry?.mutation.type,
    );

    return inputs.map((input, index) => {
      if (replacedEntry && input === correction) {
        const mutation = correctMutation(replacedEntry.mutation, input);
        const { sequence } = replacedEntry;
        return createOutboxEntry(mutation, sequence, records, form);
      }
      // With the draft's id, a submit repeated after an unclear write failure has one effect.
      const id = draft && index === 0 ? draft.id : environment.createId();
      const mutation = { ...input, id, occurredAt, clockOffsetMs };
      return createOutboxEntry(mutation, nextSequence + index, records, form);
    });
  }
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { selectFormDraft } from '../redux/drafts/selectors';
import { draftRequested } from '../redux/drafts/slice';
import type { Position } from '../services/types';
import type { DraftInput } from '../sync/drafts';
import type { AppRuntime } from '../sync/runtime';
import type { MutationInput } from '../types/mutations';
import type { FormRoute } from '../types/outbox';
import { getUserMessage } from '../utils/errors';
import { pickChangedFields, pickFields } from '../utils/objects';
import type { FieldLocation } from './useFieldLocation';
import { useRuntime } from './useRuntime';
import { useStableCallback } from './useStableCallback';

export interface DraftFormOptions<Input extends FieldValues, Output> {
  /** Identifies the form and its subject, e.g. `ticket-comment:<ticketId>`. */
  formKey: string;
  /** Names the draft in the list of drafts. */
  title: string;
  route: FormRoute;
  schema: z.ZodType<Output, Input>;
  /** Read once, when the form mounts. */
  defaultValues: NoInfer<Input>;
}

type BuildResult = MutationInput | readonly MutationInput[] | null;

/** Returns the mutations to store, or null to leave the form open. */
export type BuildMutations<Output> = (
  values: Output,
  changedValues: Partial<Output>,
) => BuildResult | Promise<BuildResult>;

export interface DraftForm<
  Input extends FieldValues,
  Output = Input,
> extends UseFormReturn<Input, unknown, Output> {
  draftId: string;
  /** The id for the record that the form creates. */
  recordId: string;
  isRestored: boolean;
  /** True if the form edits a failed mutation. */
  isCorrection: boolean;
  /** Where the failed mutation was made. Its correction keeps that position. */
  correctionPosition: Position | null;
  hasInput: boolean;
  isSaving: boolean;
  /** A failed submit, autosave or discard, in the user's words. */
  error: string | null;
  /** Calls `onSaved` once the mutations are stored and `hasInput` has rendered as false. */
  submit(build: BuildMutations<Output>, onSaved?: () => void): Promise<void>;
  /** Resolves with `correctionPosition`, or else with a recent fix. */
  requirePosition(location: FieldLocation): Promise<Position>;
  /** Deletes the draft and resets the form. Resolves with false if that failed. */
  discard(): Promise<boolean>;
  saveDraft(): Promise<void>;
}

function openDraft<Input extends FieldValues>(
  { store, environment }: AppRuntime,
  formKey: string,
  defaultValues: Input,
) {
  const state = store.getState();
  const draft = selectFormDraft(state, formKey);
  const replacesMutationId = draft?.replacesMutationId ?? null;
  const location = state.outbox.entries.find(
    entry => entry.id === replacesMutationId,
  )?.mutation.location;
  return {
    id: draft?.id ?? environment.createId(),
    recordId: draft?.content.recordId ?? environment.createId(),
    replacesMutationId,
    correctionPosition: location
      ? { ...location, accuracyM: location.accuracyM ?? undefined }
      : null,
    isRestored: Object.keys(draft?.content.values ?? {}).length > 0,
    defaultValues,
    initialValues: { ...defaultValues, ...draft?.content.values },
  };
}

/** A react-hook-form form whose input is stored as a draft until it is submitted or discarded. */
export function useDraftForm<Input extends FieldValues, Output>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { formKey, title, route, schema } = options;
  const runtime = useRuntime();
  const [draft] = useState(() =>
    openDraft(runtime, formKey, options.defaultValues),
  );
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: draft.initialValues as DefaultValues<Input>,
  });
  const phase = useRef<'editing' | 'building' | 'storing' | 'saved'>('editing');
  const isMounted = useRef(true);
  const [hasInput, setHasInput] = useState(draft.isRestored);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [autosaveError, setAutosaveError] = useState<string | null>(null);
  const [completion, setCompletion] = useState<{ onSaved?(): void }>();

  const getChangedInput = () =>
    pickChangedFields(draft.defaultValues, form.getValues());
  const hasChangedInput = () => Object.keys(getChangedInput()).length > 0;
  const canWriteDraft = () =>
    phase.current === 'editing' || phase.current === 'building';

  function getDraftInput(): DraftInput {
    const { id, recordId, replacesMutationId } = draft;
    const content = {
      formKey,
      title,
      route: { name: route.name, params: route.params },
      recordId,
      values: getChangedInput(),
    };
    return { id, content, replacesMutationId };
  }

  const saveDraft = useStableCallback(async () => {
    if (canWriteDraft()) {
      await runtime.getWorkspace().drafts.save(getDraftInput());
    }
  });

  /** Stores the input, or deletes the draft if there is none. */
  const autosave = useStableCallback(async () => {
    if (!canWriteDraft()) {
      return;
    }
    const isChanged = hasChangedInput();
    setHasInput(isChanged);
    try {
      await (isChanged
        ? saveDraft()
        : runtime.getWorkspace().drafts.discard(draft.id));
      setAutosaveError(null);
    } catch (cause) {
      setAutosaveError(getUserMessage(cause));
    }
  });

  const removeEmptyDraft = useStableCallback(() => {
    if (!hasChangedInput()) {
      autosave();
    }
  });

  const { subscribe } = form;
  useEffect(() => {
    isMounted.current = true;
    runtime.store.dispatch(draftRequested(null));
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: autosave,
    });
    return () => {
      isMounted.current = false;
      unsubscribe();
      // Opening the camera saves a draft, even of an untouched form.
      removeEmptyDraft();
    };
  }, [runtime, subscribe, autosave, removeEmptyDraft]);

  useEffect(() => {
    completion?.onSaved?.();
  }, [completion]);

  async function storeMutations(
    values: Output,
    build: BuildMutations<Output>,
  ): Promise<void> {
    const changedInput = getChangedInput();
    const changedValues = pickFields(
      values as Output & object,
      key => key in changedInput,
    );
    const inputs = await build(values, changedValues);
    // The user may have left, or discarded the input, while `build` waited for a GPS fix.
    if (inputs !== null && isMounted.current && phase.current === 'building') {
      phase.current = 'storing';
      await runtime.getWorkspace().outbox.submit(inputs, getDraftInput());
      phase.current = 'saved';
    }
  }

  function finishSubmit(onSaved?: () => void): void {
    if (phase.current !== 'saved') {
      phase.current = 'editing';
      setIsSaving(false);
    } else if (isMounted.current) {
      setHasInput(false);
      setIsSaving(false);
      setCompletion({ onSaved });
    } else {
      onSaved?.();
    }
  }

  const submit = useStableCallback(
    async (build: BuildMutations<Output>, onSaved?: () => void) => {
      if (phase.current !== 'editing') {
        return;
      }
      phase.current = 'building';
      setIsSaving(true);
      setError(null);
      try {
        await form.handleSubmit(values => storeMutations(values, build))();
      } catch (cause) {
        setError(getUserMessage(cause));
      }
      finishSubmit(onSaved);
    },
  );

  const discard = useStableCallback(async () => {
    if (phase.current === 'building') {
      phase.current = 'editing';
    }
    try {
      await runtime.getWorkspace().drafts.discard(draft.id);
    } catch (cause) {
      setError(getUserMessage(cause));
      return false;
    }
    form.reset(draft.defaultValues);
    setHasInput(false);
    return true;
  });

  return {
    ...form,
    draftId: draft.id,
    recordId: draft.recordId,
    isRestored: draft.isRestored,
    isCorrection: draft.replacesMutationId !== null,
    correctionPosition: draft.correctionPosition,
    hasInput,
    isSaving,
    error: error ?? autosaveError,
    submit,
    requirePosition: async location =>
      draft.correctionPosition ?? location.requirePosition(),
    discard,
    saveDraft,
  };
}

import type { MutationInput } from '../types/mutations';
import { useAsyncAction, type ActionResult } from './useAsyncAction';
import { useRuntime } from './useRuntime';

export interface MutationSubmitter {
  /** Succeeds, with the mutations' ids, only once they are stored. Never rejects. */
  submit(
    inputs: MutationInput | readonly MutationInput[],
  ): Promise<ActionResult<string[]>>;
  isSubmitting: boolean;
}

export function useSubmitMutation(): MutationSubmitter {
  const { getWorkspace } = useRuntime();
  const { run, isRunning } = useAsyncAction(
    (inputs: MutationInput | readonly MutationInput[]) =>
      getWorkspace().outbox.submit(inputs),
  );
  return { submit: run, isSubmitting: isRunning };
}

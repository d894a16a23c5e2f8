import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import type { ActionFailure } from '../../hooks/useAsyncAction';

/** Shows a failure beside the field that `fieldsByCode` names, in place of the request's notice. */
export function moveErrorToField<Input extends FieldValues>(
  { code, message }: ActionFailure,
  request: { clearError(): void },
  form: { setError: UseFormSetError<Input> },
  fieldsByCode: Partial<Record<string, NoInfer<FieldPath<Input>>>>,
): void {
  const field = code === null ? undefined : fieldsByCode[code];
  if (field !== undefined) {
    request.clearError();
    form.setError(field, { message });
  }
}

import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ConnectionNotice } from '../ConnectionNotice';
import { RequestErrorNotice, type RequestState } from '../RequestErrorNotice';
import { Button, Sheet, useConfirm } from '../ui';

interface RequestFormSheetProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  request: RequestState;
  title: string;
  submitLabel: string;
  /** False if `onSubmit` also works offline. */
  requiresConnection?: boolean;
  onSubmit(values: Output): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

/** A short form that stores no draft, and asks before discarding input. Open while mounted. */
export function RequestFormSheet<Input extends FieldValues, Output>({
  form,
  request,
  title,
  submitLabel,
  requiresConnection = true,
  onSubmit,
  onClose,
  children,
}: RequestFormSheetProps<Input, Output>) {
  const confirm = useConfirm();
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const StatusNotice = requiresConnection
    ? ConnectionNotice
    : RequestErrorNotice;

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={title}
      submitCount={submitCount}
      onClose={requestClose}
      actions={
        <Button
          label={submitLabel}
          loading={isSubmitting}
          onPress={() => form.handleSubmit(values => onSubmit(values))()}
        />
      }
    >
      <StatusNotice request={request} />
      {children}
    </Sheet>
  );
}

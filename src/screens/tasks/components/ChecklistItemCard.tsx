import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { PhotoField } from '../../../components/photos/PhotoField';
import {
  Card,
  NumberField,
  TextInputField,
  YesNoField,
} from '../../../components/ui';
import type { PhotoCaptureOptions } from '../../../hooks/usePhotoCapture';
import { isFailedAnswer, isOutOfRange } from '../../../rules/checklistAnswers';
import { MAX_TEXT_LENGTH } from '../../../rules/limits';
import type { ChecklistItem, ScheduledTask } from '../../../types/tasks';
import { formatItemRange } from '../../../utils/formatTask';
import {
  parseAnswer,
  type AnswerDraft,
  type RunInput,
  type RunOutput,
} from '../runForm';
import { RaiseTicketButton } from './RaiseTicketButton';

interface ItemProps {
  item: ChecklistItem;
  index: number;
  captureOptions: PhotoCaptureOptions;
}

interface AnswerFieldProps extends ItemProps {
  draft: AnswerDraft;
  error: string | undefined;
  onChange(fields: Partial<AnswerDraft>): void;
}

function getRangeWarning(
  item: ChecklistItem,
  draft: AnswerDraft,
): string | boolean {
  const answer = parseAnswer(item, draft);
  if (!isOutOfRange(item, answer)) {
    return false;
  }
  const hasBothBounds = item.min !== null && item.max !== null;
  const problem = hasBothBounds
    ? `Outside ${formatItemRange(item)}`
    : 'Out of range';
  return answer.comment ? true : `${problem}. Add a comment to continue.`;
}

function AnswerField({
  item,
  index,
  captureOptions,
  draft,
  error,
  onChange,
}: AnswerFieldProps) {
  const fieldProps = {
    label: `${index + 1}. ${item.label}`,
    labelVariant: 'title',
    required: item.required,
    error,
  } as const;
  switch (item.kind) {
    case 'bool':
      return (
        <YesNoField
          {...fieldProps}
          value={draft.choice}
          onChange={choice => onChange({ choice })}
        />
      );
    case 'number': {
      const range = formatItemRange(item);
      return (
        <NumberField
          {...fieldProps}
          format={item.min !== null && item.min >= 0 ? 'decimal' : 'signed'}
          suffix={range ? `Expected ${range}` : item.unit}
          warning={getRangeWarning(item, draft)}
          value={draft.text}
          onChangeText={text => onChange({ text })}
        />
      );
    }
    case 'text':
      return (
        <TextInputField
          {...fieldProps}
          multiline
          value={draft.text}
          onChangeText={text => onChange({ text })}
        />
      );
    case 'photo':
      return (
        <PhotoField
          {...fieldProps}
          captureOptions={captureOptions}
          value={draft.photoIds}
          onChange={photoIds => onChange({ photoIds })}
        />
      );
  }
}

interface ChecklistItemCardProps extends ItemProps {
  task: ScheduledTask;
  control: Control<RunInput, unknown, RunOutput>;
}

/** Subscribes to its own answer only, so a keystroke renders one card. */
export const ChecklistItemCard = memo(function ChecklistItemCardContent({
  task,
  control,
  ...itemProps
}: ChecklistItemCardProps) {
  const { item, index } = itemProps;
  const { field, fieldState } = useController({
    control,
    name: `answers.${index}`,
  });
  const draft = field.value;
  const answer = parseAnswer(item, draft);
  const isFailed = isFailedAnswer(item, answer);
  const updateDraft = (fields: Partial<AnswerDraft>) =>
    field.onChange({ ...draft, ...fields });

  return (
    <Card gap="sm">
      <AnswerField
        {...itemProps}
        draft={draft}
        error={fieldState.error?.message}
        onChange={updateDraft}
      />
      {(isFailed || draft.comment !== '') && (
        <TextInputField
          label={`Comment on item ${index + 1}`}
          labelVariant="hidden"
          placeholder="What did you find?"
          multiline
          maxLength={MAX_TEXT_LENGTH}
          value={draft.comment}
          onChangeText={comment => updateDraft({ comment })}
        />
      )}
      {isFailed && (
        <RaiseTicketButton task={task} item={item} answer={answer} />
      )}
    </Card>
  );
});

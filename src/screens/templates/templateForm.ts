import { z } from 'zod';
import {
  createNameField,
  createOptionalNameField,
  createOptionalNumberField,
} from '../../rules/formFields';
import type { ChecklistItem, ChecklistItemKind } from '../../types/tasks';

export const MAX_ITEM_COUNT = 200;
const MAX_BOUND_MAGNITUDE = 1e12;

const boundField = createOptionalNumberField({
  min: -MAX_BOUND_MAGNITUDE,
  max: MAX_BOUND_MAGNITUDE,
});

export const itemSchema = z
  .object({
    id: z.string(),
    label: createNameField('Say what to check'),
    kind: z.enum(['bool', 'number', 'text', 'photo']),
    required: z.boolean(),
    min: boundField,
    max: boundField,
    unit: createOptionalNameField(),
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    message: 'Must not be below the minimum',
  });

export const templateSchema = z.object({
  name: createNameField('Enter a name'),
  items: z
    .array(itemSchema)
    .min(1, 'Add at least one item')
    .max(MAX_ITEM_COUNT, `Use at most ${MAX_ITEM_COUNT} items`),
});

export type TemplateInput = z.input<typeof templateSchema>;
export type ItemInput = z.input<typeof itemSchema>;

const EMPTY_RANGE = { min: '', max: '', unit: '' };

export function buildItemInput(id: string, kind: ChecklistItemKind): ItemInput {
  return { id, kind, label: '', required: true, ...EMPTY_RANGE };
}

export function toItemInput(item: ChecklistItem): ItemInput {
  return { ...item, min: String(item.min ?? ''), max: String(item.max ?? '') };
}

/** Only a number has a range and a unit. */
export function changeItemKind(
  item: ItemInput,
  kind: ChecklistItemKind,
): ItemInput {
  return kind === item.kind ? item : { ...item, ...EMPTY_RANGE, kind };
}

export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

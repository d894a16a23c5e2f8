import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import {
  ActionTile,
  Field,
  Grid,
  SectionHeader,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { ChecklistItemKind } from '../../../types/tasks';
import { formatCount } from '../../../utils/formatText';
import { createId } from '../../../utils/ids';
import { ITEM_KIND_OPTIONS } from '../itemDisplay';
import {
  buildItemInput,
  MAX_ITEM_COUNT,
  moveItem,
  type ItemInput,
  type TemplateInput,
} from '../templateForm';
import { ItemCard } from './ItemCard';

export function ItemListField() {
  const confirm = useConfirm();
  const { control } = useFormContext<TemplateInput>();
  const { field, formState } = useController({ control, name: 'items' });
  const [expandedItemId, setExpandedItemId] = useState<string | null>(null);
  const items = field.value;
  const errors = formState.errors.items;

  function addItem(kind: ChecklistItemKind): void {
    const item = buildItemInput(createId(), kind);
    field.onChange([...items, item]);
    setExpandedItemId(item.id);
  }

  const changeItem = useStableCallback((changedItem: ItemInput) => {
    field.onChange(
      items.map(item => (item.id === changedItem.id ? changedItem : item)),
    );
    // An item that an error expanded stays open after its correction.
    setExpandedItemId(changedItem.id);
  });

  const reorderItems = useStableCallback((fromIndex: number, toIndex: number) =>
    field.onChange(moveItem(items, fromIndex, toIndex)),
  );

  const removeItem = useStableCallback(async ({ id, label }: ItemInput) => {
    const isConfirmed =
      label.trim() === '' ||
      (await confirm({
        title: 'Remove this item?',
        message: label,
        confirmLabel: 'Remove',
        destructive: true,
      }));
    if (isConfirmed) {
      field.onChange(items.filter(item => item.id !== id));
    }
  });

  return (
    <>
      {items.length > 0 && (
        <SectionHeader
          title="Items"
          detail={`${formatCount(items.length, 'item')} · tap to edit`}
        />
      )}
      {items.map((item, index) => (
        <ItemCard
          key={item.id}
          item={item}
          index={index}
          isLast={index === items.length - 1}
          isExpanded={item.id === expandedItemId}
          errors={errors?.[index]}
          onExpand={setExpandedItemId}
          onChange={changeItem}
          onMove={reorderItems}
          onRemove={removeItem}
        />
      ))}
      {items.length < MAX_ITEM_COUNT ? (
        <Field
          label="Add an item"
          labelVariant="title"
          error={errors?.message ?? errors?.root?.message}
        >
          <Grid>
            {ITEM_KIND_OPTIONS.map(({ value, label, icon }) => (
              <ActionTile
                key={value}
                label={label}
                icon={icon}
                onPress={() => addItem(value)}
              />
            ))}
          </Grid>
        </Field>
      ) : (
        <Text
          variant="label"
          align="center"
        >{`A checklist holds at most ${MAX_ITEM_COUNT} items.`}</Text>
      )}
    </>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import Type from 'lucide-react-native/icons/type';
import type { IconComponent } from '../../components/ui';
import type { ChecklistItemKind } from '../../types/tasks';
import { formatItemRange } from '../../utils/formatTask';
import { itemSchema, type ItemInput } from './templateForm';

interface ItemKindOption {
  value: ChecklistItemKind;
  label: string;
  icon: IconComponent;
}

const ITEM_KINDS: Record<ChecklistItemKind, ItemKindOption> = {
  bool: { value: 'bool', label: 'Yes or no', icon: CircleCheck },
  number: { value: 'number', label: 'Number', icon: Hash },
  text: { value: 'text', label: 'Text', icon: Type },
  photo: { value: 'photo', label: 'Photo', icon: Camera },
};

export const ITEM_KIND_OPTIONS = Object.values(ITEM_KINDS);

/** "Number · 40–60 V · Required". */
export function formatItemSummary(input: ItemInput): string {
  const item = itemSchema.safeParse(input).data;
  return [
    ITEM_KINDS[input.kind].label,
    item && (formatItemRange(item) ?? item.unit),
    input.required ? 'Required' : 'Optional',
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface ListSection<Item> {
  key: string;
  title: string;
  detail?: string;
  link?: { label: string; onPress(): void };
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'section'; section: ListSection<Item> }
  | {
      type: 'item';
      sectionKey: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

export function buildItemEntries<Item>(
  items: readonly Item[],
  sectionKey = '',
): ListEntry<Item>[] {
  return items.map((item, index) => ({
    type: 'item',
    sectionKey,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Omits sections without items. */
export function buildSectionEntries<Item>(
  sections: readonly ListSection<Item>[],
): ListEntry<Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap((section): ListEntry<Item>[] => [
      { type: 'section', section },
      ...buildItemEntries(section.items, section.key),
    ]);
}

/** Computed on demand, because the list asks only for the keys of its visible entries. */
export function getEntryKey<Item>(
  entry: ListEntry<Item>,
  getKey: (item: Item) => string,
): string {
  return entry.type === 'section'
    ? `section:${entry.section.key}`
    : `item:${entry.sectionKey}:${getKey(entry.item)}`;
}

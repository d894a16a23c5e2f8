export interface ListSection<Item> {
  key: string;
  title: string;
  detail?: string;
  link?: { label: string; onPress(): void };
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'section'; key: string; section: ListSection<Item> }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

export function buildItemEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  sectionKey = '',
): ListEntry<Item>[] {
  return items.map((item, index) => ({
    type: 'item',
    key: `item:${sectionKey}:${getKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Omits sections without items. */
export function buildSectionEntries<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap((section): ListEntry<Item>[] => [
      { type: 'section', key: `section:${section.key}`, section },
      ...buildItemEntries(section.items, getKey, section.key),
    ]);
}

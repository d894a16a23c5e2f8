import { lruMemoize } from '@reduxjs/toolkit';

/** Lower-cases `text` and strips its diacritics, so that "eglise" finds "Église". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return /^[ -~]*$/.test(lowerCaseText)
    ? lowerCaseText
    : lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/**
 * Returns a search over immutable items: an item matches if its text contains every word of the
 * query. Each item's text is normalised once, when its list is first shown, not on a keystroke.
 */
export function createSearch<T extends object>(
  getSearchText: (item: T) => string,
): (items: readonly T[], query: string) => readonly T[] {
  const normalizedTexts = new WeakMap<T, string>();

  function getNormalizedText(item: T): string {
    let text = normalizedTexts.get(item);
    if (text === undefined) {
      text = normalizeSearchText(getSearchText(item));
      normalizedTexts.set(item, text);
    }
    return text;
  }

  const listTexts = lruMemoize((items: readonly T[]) =>
    items.map(getNormalizedText),
  );

  return (items, query) => {
    const texts = listTexts(items);
    const [firstWord = '', ...otherWords] = normalizeSearchText(query)
      .trim()
      .split(/\s+/);
    if (firstWord === '') {
      return items;
    }
    return items.filter((_, index) => {
      const text = texts[index] as string;
      return (
        text.includes(firstWord) &&
        otherWords.every(word => text.includes(word))
      );
    });
  };
}

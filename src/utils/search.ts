/** Lower-cases `text` and strips its diacritics, so that "eglise" finds "Église". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return /^[ -~]*$/.test(lowerCaseText)
    ? lowerCaseText
    : lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/**
 * Returns a search over immutable items: an item matches if its text contains every word of the
 * query. Each item's text is normalised once.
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

  return (items, query) =>
    normalizeSearchText(query)
      .split(/\s+/)
      .filter(word => word !== '')
      .reduce(
        (matches, word) =>
          matches.filter(item => getNormalizedText(item).includes(word)),
        items,
      );
}

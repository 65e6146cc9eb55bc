/** Removes case, accents, spaces and hyphens, so "rad482k" matches "RAD 482 K". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s-]/g, '')
    .toLowerCase();
}

/**
 * Returns a function that keeps the items containing every word of a query. Normalised text is
 * cached by item identity, so a keystroke does not normalise the list again.
 */
export function createSearchFilter<Item extends object>(getSearchFields: (item: Item) => string[]) {
  const textByItem = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let text = textByItem.get(item);
    if (text === undefined) {
      text = normalizeSearchText(getSearchFields(item).join('|'));
      textByItem.set(item, text);
    }
    return text;
  }

  return function filterItems(items: Item[], query: string): Item[] {
    const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    if (words.length === 0) {
      return items;
    }
    return items.filter(item => {
      const text = getSearchText(item);
      return words.every(word => text.includes(word));
    });
  };
}

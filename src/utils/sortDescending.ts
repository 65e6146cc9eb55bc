export function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}

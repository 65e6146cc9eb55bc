export function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return [...items].sort((first, second) => getKey(second) - getKey(first));
}

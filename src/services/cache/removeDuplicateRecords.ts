/** Keeps the last record of each id. */
export function removeDuplicateRecords<Item extends { id: string }>(records: Item[]): Item[] {
  return [...new Map(records.map(record => [record.id, record])).values()];
}

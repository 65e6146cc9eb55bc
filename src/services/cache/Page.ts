/** The start of a list. */
export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

import type { WorkLine } from '../billing/pricing';
import type { InspectionItem } from './inspection';

/** A failed item's quote line has this id, so that the item is offered only once. */
export function getFailedItemLineId(item: InspectionItem): string {
  return `inspection-${item.id}`;
}

export function findUnquotedFailedItems(
  items: InspectionItem[],
  quotedLines: WorkLine[],
): InspectionItem[] {
  return items.filter(
    item =>
      item.result === 'fail' && !quotedLines.some(line => line.id === getFailedItemLineId(item)),
  );
}

import type { LineItem, WorkLine } from '../billing/pricing';
import type { InspectionItem } from './inspection';

const LINE_ID_PREFIX = 'inspection-';

/** Returns an unpriced quote line. Its id names the item, so that the item is offered only once. */
export function createFailedItemLine(item: InspectionItem, description: string): LineItem {
  return {
    id: LINE_ID_PREFIX + item.id,
    kind: 'labour',
    description,
    partId: null,
    qty: 1,
    unitPrice: 0,
    currency: 'RWF',
  };
}

export function isUnpricedInspectionLine(line: LineItem): boolean {
  return line.id.startsWith(LINE_ID_PREFIX) && line.unitPrice === 0;
}

export function findUnquotedFailedItems(
  items: InspectionItem[],
  quotedLines: WorkLine[],
): InspectionItem[] {
  return items.filter(
    item =>
      item.result === 'fail' && !quotedLines.some(line => line.id === LINE_ID_PREFIX + item.id),
  );
}

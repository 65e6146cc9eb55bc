import { getApprovedPricing, sumApprovedTotals } from './approvedPricing';
import { calculateTotals } from './calculateTotals';
import type { LineItem, Pricing } from './pricing';
import type { Quote } from './quote';

export interface LineChange {
  id: string;
  /** null for a line that the customer did not approve. */
  approvedLine: LineItem | null;
  /** null for an approved line that is not invoiced. */
  invoicedLine: LineItem | null;
}

export interface InvoiceComparison {
  approvedPricing: Pricing;
  approvedTotal: number;
  lineChanges: LineChange[];
  isDiscountChanged: boolean;
  isTaxChanged: boolean;
  /** True when only the total differs, because tax is rounded once rather than per quote. */
  isRoundingOnly: boolean;
}

function isSameCharge(first: LineItem, second: LineItem): boolean {
  return (
    first.description === second.description &&
    first.qty === second.qty &&
    first.unitPrice === second.unitPrice
  );
}

function findLineChanges(approvedLines: LineItem[], invoicedLines: LineItem[]): LineChange[] {
  const unmatchedLines = new Set(approvedLines);
  const changes: LineChange[] = [];

  for (const invoicedLine of invoicedLines) {
    const approvedLine = [...unmatchedLines].find(line => line.id === invoicedLine.id) ?? null;
    if (approvedLine) {
      unmatchedLines.delete(approvedLine);
    }
    if (!approvedLine || !isSameCharge(approvedLine, invoicedLine)) {
      changes.push({ id: invoicedLine.id, approvedLine, invoicedLine });
    }
  }
  for (const approvedLine of unmatchedLines) {
    changes.push({ id: approvedLine.id, approvedLine, invoicedLine: null });
  }
  return changes;
}

/** Returns how an invoice differs from the approved quotes, or null when it does not. */
export function compareInvoice(invoice: Pricing, quotes: Quote[]): InvoiceComparison | null {
  const approvedPricing = getApprovedPricing(quotes);
  if (!approvedPricing) {
    return null;
  }
  const approvedTotal = sumApprovedTotals(quotes);
  const lineChanges = findLineChanges(approvedPricing.lines, invoice.lines);
  const isDiscountChanged = invoice.discount !== approvedPricing.discount;
  const isTaxChanged =
    invoice.taxRatePct !== approvedPricing.taxRatePct ||
    invoice.taxMode !== approvedPricing.taxMode;
  const hasSameTerms = lineChanges.length === 0 && !isDiscountChanged && !isTaxChanged;

  if (hasSameTerms && calculateTotals(invoice).total === approvedTotal) {
    return null;
  }
  return {
    approvedPricing,
    approvedTotal,
    lineChanges,
    isDiscountChanged,
    isTaxChanged,
    isRoundingOnly: hasSameTerms,
  };
}

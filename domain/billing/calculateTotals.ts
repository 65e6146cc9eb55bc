export interface TotalsInput {
  lines: readonly { qty: number; unitPrice: number }[];
  taxRatePct: number;
  taxMode?: 'added' | 'included';
  /** An amount in RWF, subtracted before tax. */
  discount?: number;
}

/** subtotal is net of discount and tax, so total is always subtotal + tax. */
export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
}

const QUANTITY_SCALE = 1000;
const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns amount × numerator ÷ denominator, rounded half up. The product can exceed 2^53. */
function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const doubledProduct = BigInt(amount) * BigInt(2 * numerator);
  return Number((doubledProduct + BigInt(denominator)) / BigInt(2 * denominator));
}

export function calculateLineTotal(line: { qty: number; unitPrice: number }): number {
  return scaleAmount(line.unitPrice, Math.round(line.qty * QUANTITY_SCALE), QUANTITY_SCALE);
}

export function sumLineTotals(lines: TotalsInput['lines']): number {
  return lines.reduce((sum, line) => sum + calculateLineTotal(line), 0);
}

export function calculateTotals({
  lines,
  taxRatePct,
  taxMode = 'added',
  discount = 0,
}: TotalsInput): Totals {
  const discountedAmount = Math.max(0, sumLineTotals(lines) - discount);
  const taxBasisPoints = Math.round(taxRatePct * 100);

  if (taxMode === 'included') {
    const tax = scaleAmount(
      discountedAmount,
      taxBasisPoints,
      BASIS_POINTS_PER_UNIT + taxBasisPoints,
    );
    return { subtotal: discountedAmount - tax, tax, total: discountedAmount };
  }
  const tax = scaleAmount(discountedAmount, taxBasisPoints, BASIS_POINTS_PER_UNIT);
  return { subtotal: discountedAmount, tax, total: discountedAmount + tax };
}

import { parseQuantity, type ParsedNumber } from '../input/parseNumber';

export interface FuelAmounts {
  litres: number | null;
  pricePerLitre: number | null;
  cost: number | null;
}

function toCentilitres(litres: number): number {
  return Math.round(litres * 100);
}

/** Parses litres, rounded to two decimals. */
export function parseLitres(text: string): ParsedNumber {
  const numberText = text.replace(/(l|litres?|liters?)\s*$/i, '').trim();
  const result = parseQuantity(numberText);
  if ('value' in result) {
    return { value: toCentilitres(result.value) / 100 };
  }
  // Receipts print three decimals, and a thousands separator would exceed LIMITS.fillUpLitres.
  return result.error === 'ambiguous' ? parseLitres(`${numberText}0`) : result;
}

/** Computes the one null amount from the other two. Otherwise it returns amounts unchanged. */
export function completeFuelAmounts(amounts: FuelAmounts): FuelAmounts {
  const { litres, pricePerLitre, cost } = amounts;
  if (cost === null && litres !== null && pricePerLitre !== null) {
    return { ...amounts, cost: Math.round((toCentilitres(litres) * pricePerLitre) / 100) };
  }
  if (litres === null && cost !== null && pricePerLitre) {
    return { ...amounts, litres: toCentilitres(cost / pricePerLitre) / 100 };
  }
  if (pricePerLitre === null && cost !== null && litres) {
    return { ...amounts, pricePerLitre: Math.round(cost / litres) };
  }
  return amounts;
}

import { z } from 'zod';
import { LIMITS } from '../limits';
import { getKigaliDate, toKigaliMoment } from '../time/kigaliTime';

export const warrantyMonthsSchema = z.number().int().min(0).max(LIMITS.warrantyMonths);

/** Returns the last covered date, or null when warrantyMonths is 0. */
export function getWarrantyEndDate(completedAt: number, warrantyMonths: number): string | null {
  return warrantyMonths === 0
    ? null
    : getKigaliDate(toKigaliMoment(completedAt).add(warrantyMonths, 'months').valueOf());
}

import { matchesFilter } from '../records/RecordReader';
import type { PartImportRow } from './importParts';
import type { CsvPart } from './parsePartsCsv';
import { normalizeSku, type Part } from './part';

export interface PartImportPlan {
  /** The rows that create or change a part. */
  rows: PartImportRow[];
  newCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export type PartWithCost = Part & { cost: number | null };

/** Compares a file's parts with the current stock, by SKU. */
export function planPartImport(csvParts: CsvPart[], currentParts: PartWithCost[]): PartImportPlan {
  const partsBySku = new Map(currentParts.map(part => [normalizeSku(part.sku), part]));
  const rows: PartImportRow[] = [];
  let newCount = 0;

  for (const { sku, qty, reorderLevel, isReorderLevelBlank, ...otherFields } of csvParts) {
    const details = isReorderLevelBlank ? otherFields : { ...otherFields, reorderLevel };
    const part = partsBySku.get(normalizeSku(sku));
    if (!part) {
      newCount += 1;
    }
    if (!part || !matchesFilter(part, { ...details, qty })) {
      rows.push({ ...details, sku, countedQty: qty, expectedQty: part?.qty ?? 0 });
    }
  }
  return {
    rows,
    newCount,
    updatedCount: rows.length - newCount,
    unchangedCount: csvParts.length - rows.length,
  };
}

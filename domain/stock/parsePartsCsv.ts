import { z } from 'zod';
import { amountSchema, nameSchema } from '../records/fieldSchemas';
import type { CsvError } from './csv/csvError';
import type { PartColumn } from './csv/csvLabels';
import { parsePartCell } from './csv/parsePartCell';
import { readPartsTable, type PartsTableHeader, type PartsTableRow } from './csv/readPartsTable';
import { normalizeSku, partDescriptionSchema, skuSchema, stockQtySchema } from './part';

const csvPartSchema = partDescriptionSchema.partial().extend({
  sku: skuSchema,
  name: nameSchema,
  qty: stockQtySchema,
  reorderLevel: stockQtySchema.default(0),
  price: amountSchema,
  cost: amountSchema.optional(),
});

export interface CsvPart extends z.infer<typeof csvPartSchema> {
  /** Set when reorderLevel is 0 by default, so that an existing part can keep its own. */
  isReorderLevelBlank?: true;
}

export interface ParsedPartsCsv {
  parts: CsvPart[];
  errors: CsvError[];
}

const TOTAL_LABEL_PATTERN = /^(grand|sub|sous)?[ -]?total( général|s)? ?:?$|^igiteranyo:?$/i;

/** True when the row's sku and name together hold nothing but a word for "total". */
function isTotalRow({ cellIndexes }: PartsTableHeader, { cells }: PartsTableRow): boolean {
  const labelIndexes = [cellIndexes.get('sku'), cellIndexes.get('name')];
  const label = cells.filter((_, index) => labelIndexes.includes(index)).join('');
  return TOTAL_LABEL_PATTERN.test(label.trim());
}

function parseRow(
  header: PartsTableHeader,
  { rowNumber, cells }: PartsTableRow,
): CsvPart | CsvError[] {
  // An unquoted delimiter, as in 5,000, shifts every later cell into the wrong column.
  if (cells.slice(header.cells.length).some(cell => cell.trim() !== '')) {
    return [{ rowNumber, code: 'too_many_cells' }];
  }

  const values: Partial<Record<PartColumn, string | number>> = {};
  const errors: CsvError[] = [];
  header.cellIndexes.forEach((cellIndex, column) => {
    const cellText = (cells[cellIndex] ?? '').normalize('NFC').replace(/\s+/g, ' ').trim();
    const cell = parsePartCell(column, cellText);
    if ('error' in cell) {
      errors.push({ rowNumber, column, cellText, code: cell.error });
    } else if (cell.value !== undefined) {
      values[column] = cell.value;
    }
  });
  if (errors.length > 0) {
    return errors;
  }

  // Every value has the right type by now, so an issue is an exceeded limit.
  const result = csvPartSchema.safeParse(values);
  if (!result.success) {
    const columns = new Set(result.error.issues.map(issue => issue.path[0] as PartColumn));
    return [...columns].map(column => ({
      rowNumber,
      column,
      cellText: String(values[column]),
      code: typeof values[column] === 'string' ? 'too_long' : 'too_large',
    }));
  }
  return values.reorderLevel === undefined
    ? { ...result.data, isReorderLevelBlank: true }
    : result.data;
}

/** parsePartsCsv in steps: pass rows to parseRows in order, in batches of any size. */
export function createPartsCsvParser(text: string) {
  const table = readPartsTable(text);
  const result: ParsedPartsCsv = { parts: [], errors: 'errors' in table ? table.errors : [] };
  if ('errors' in table) {
    return { result, rows: [], parseRows: () => undefined };
  }

  const { header } = table;
  const usedSkus = new Set<string>();
  function addPart(part: CsvPart, rowNumber: number): void {
    const sku = normalizeSku(part.sku);
    if (usedSkus.has(sku)) {
      result.errors.push({ rowNumber, column: 'sku', cellText: part.sku, code: 'sku_duplicated' });
    } else {
      usedSkus.add(sku);
      result.parts.push(part);
    }
  }

  function parseRows(rows: PartsTableRow[]): void {
    for (const row of rows.filter(candidate => !isTotalRow(header, candidate))) {
      const partOrErrors = parseRow(header, row);
      if (Array.isArray(partOrErrors)) {
        result.errors.push(...partOrErrors);
      } else {
        addPart(partOrErrors, row.rowNumber);
      }
    }
  }
  return { result, rows: table.rows, parseRows };
}

/** Reads a stock list. Each data row becomes a part or at least one error. */
export function parsePartsCsv(text: string): ParsedPartsCsv {
  const { result, rows, parseRows } = createPartsCsvParser(text);
  parseRows(rows);
  return result;
}

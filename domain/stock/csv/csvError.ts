import type { NumberErrorCode } from '../../input/parseNumber';
import type { PartColumn } from './csvLabels';

/** After one of these, no row of the file is imported. */
const FILE_ERROR_CODES = [
  'file_too_large',
  'too_many_rows',
  'invalid_encoding',
  'invalid_quotes',
  'header_not_found',
  'column_missing',
  'column_duplicated',
  'no_rows',
] as const;

export type CsvErrorCode =
  | (typeof FILE_ERROR_CODES)[number]
  | NumberErrorCode
  | 'too_long'
  | 'too_large'
  | 'too_many_cells'
  | 'sku_duplicated'
  | 'sku_rounded'
  | 'condition_unknown';

export interface CsvError {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  code: CsvErrorCode;
  column?: PartColumn;
  cellText?: string;
}

export function isCsvFileError(error: CsvError): boolean {
  return FILE_ERROR_CODES.some(code => code === error.code);
}

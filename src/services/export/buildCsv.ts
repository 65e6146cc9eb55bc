import Papa from 'papaparse';

/** A string cell is text, and a number cell is a number. */
export type CsvRow = (string | number | null)[];

/** Text that a spreadsheet would evaluate as a formula, or rewrite as a number, as it does "00123". */
const UNSAFE_TEXT_PATTERN = /^\s*[=+\-@]|^[\t\r']|^0\d+$|^\d{12,}$|^\d+(\.\d+)?e[+-]?\d+$/i;

/** Prefixes unsafe text with an apostrophe. */
export function buildCsv(rows: CsvRow[]): string {
  return Papa.unparse(rows, { escapeFormulae: UNSAFE_TEXT_PATTERN });
}

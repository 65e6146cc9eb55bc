import Papa from 'papaparse';
import { CSV_LIMITS, MAX_CSV_SIZE_BYTES } from '../../limits';
import type { CsvError } from './csvError';
import {
  COLUMN_LABELS,
  normalizeCsvLabel,
  PART_COLUMNS,
  REQUIRED_PART_COLUMNS,
  type PartColumn,
} from './csvLabels';

const DELIMITERS = [',', ';', '\t', '|'];
/** The number of rows, from the top, in which the header is looked for. */
const HEADER_SEARCH_ROW_COUNT = 100;
/** Excel reads this first line as a setting, and does not show it as a row. */
const SEPARATOR_HINT_PATTERN = /^"?sep=.*\n/i;

export interface PartsTableRow {
  rowNumber: number;
  cells: string[];
}

export interface PartsTableHeader extends PartsTableRow {
  delimiter: string;
  cellIndexes: Map<PartColumn, number>;
}

function findCellIndexes(cells: string[]): Map<PartColumn, number> {
  // Later columns are ignored, so a file that is one long line is rejected quickly.
  const labels = cells.slice(0, CSV_LIMITS.columnCount).map(normalizeCsvLabel);
  const cellIndexes = new Map<PartColumn, number>();
  for (const column of PART_COLUMNS) {
    const label = COLUMN_LABELS[column].find(candidate => labels.includes(candidate));
    if (label) {
      cellIndexes.set(column, labels.indexOf(label));
    }
  }
  return cellIndexes;
}

/** Returns the row and delimiter that name the most columns. A title misleads Papa's own guess. */
function findHeader(text: string): PartsTableHeader | undefined {
  return DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, index) => ({
      rowNumber: index + 1,
      cells,
      delimiter,
      cellIndexes: findCellIndexes(cells),
    })),
  )
    .filter(header => header.cellIndexes.size >= 2)
    .sort((first, second) => second.cellIndexes.size - first.cellIndexes.size)[0];
}

function findHeaderErrors({ rowNumber, cells, cellIndexes }: PartsTableHeader): CsvError[] {
  const labels = cells.map(normalizeCsvLabel);
  return PART_COLUMNS.flatMap((column): CsvError[] => {
    const cellIndex = cellIndexes.get(column);
    if (cellIndex === undefined) {
      return REQUIRED_PART_COLUMNS.includes(column)
        ? [{ rowNumber, column, code: 'column_missing' }]
        : [];
    }
    const isDuplicated = labels.filter(label => label === labels[cellIndex]).length > 1;
    return isDuplicated ? [{ rowNumber, column, code: 'column_duplicated' }] : [];
  });
}

/** Skips blank rows and repeats of the header. Stops at the first error. */
function readDataRows(text: string, header: PartsTableHeader) {
  const headerText = header.cells.join('').trim();
  const rows: PartsTableRow[] = [];
  const errors: CsvError[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors: quoteErrors }, parser) {
      rowNumber += 1;
      const rowText = cells.join('').trim();
      if (rowNumber <= header.rowNumber || rowText === '' || rowText === headerText) {
        return;
      }
      rows.push({ rowNumber, cells });
      // An unclosed quote absorbs the rows below it, so it invalidates the whole file.
      if (quoteErrors.length > 0 || rows.length > CSV_LIMITS.rowCount) {
        errors.push({
          rowNumber,
          code: quoteErrors.length > 0 ? 'invalid_quotes' : 'too_many_rows',
        });
        parser.abort();
      }
    },
  });

  if (rows.length === 0) {
    errors.push({ rowNumber: header.rowNumber + 1, code: 'no_rows' });
  }
  return { rows, errors };
}

/** Splits a file into its header and data rows, or returns the errors that make it unreadable. */
export function readPartsTable(
  fileText: string,
): { header: PartsTableHeader; rows: PartsTableRow[] } | { errors: CsvError[] } {
  if (fileText.length > MAX_CSV_SIZE_BYTES) {
    return { errors: [{ rowNumber: 1, code: 'file_too_large' }] };
  }
  // UTF-16 text and workbooks contain NUL bytes.
  if (fileText.includes('\0')) {
    return { errors: [{ rowNumber: 1, code: 'invalid_encoding' }] };
  }

  const text = fileText
    .replace(/[\uFEFF\u200B]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(SEPARATOR_HINT_PATTERN, '');
  const header = findHeader(text);
  if (!header) {
    return { errors: [{ rowNumber: 1, code: 'header_not_found' }] };
  }
  if (header.cells.some(hasUndecodedBytes)) {
    return { errors: [{ rowNumber: header.rowNumber, code: 'invalid_encoding' }] };
  }
  const headerErrors = findHeaderErrors(header);
  if (headerErrors.length > 0) {
    return { errors: headerErrors };
  }

  const { rows, errors } = readDataRows(text, header);
  const undecodedRow = rows.find(row => row.cells.some(hasUndecodedBytes));
  if (undecodedRow) {
    errors.push({ rowNumber: undecodedRow.rowNumber, code: 'invalid_encoding' });
  }
  return errors.length > 0 ? { errors } : { header, rows };
}

/** A UTF-8 decoder writes U+FFFD for the bytes of another encoding. */
function hasUndecodedBytes(text: string): boolean {
  return text.includes('\uFFFD');
}

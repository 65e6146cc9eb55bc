import { parseInteger, parseMoney } from '../../input/parseNumber';
import type { CsvErrorCode } from './csvError';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  findLabelledValue,
  REQUIRED_PART_COLUMNS,
  type PartColumn,
} from './csvLabels';

/** value is undefined for a cell that leaves the part's field as it is. */
type ParsedCell = { value: string | number | undefined } | { error: CsvErrorCode };

const COUNT_UNIT_PATTERN = /(pcs?|pces?|pi[eè]ces?|unit[eé]?s?)\.?$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** Removes the markers that keep a cell as text in a spreadsheet: '00123 and ="00123". */
function removeTextMarker(text: string): string {
  return text.replace(/^'|^="(.*)"$/, '$1').trim();
}

function expandExponent(text: string): string {
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

export function parsePartCell(column: PartColumn, cellText: string): ParsedCell {
  const text = removeTextMarker(cellText);
  if (text === '') {
    return REQUIRED_PART_COLUMNS.includes(column) ? { error: 'required' } : { value: undefined };
  }

  switch (column) {
    case 'sku':
      // A spreadsheet saves a long code, such as a barcode, this way after dropping its last digits.
      return SCIENTIFIC_NOTATION_PATTERN.test(cellText)
        ? { error: 'sku_rounded' }
        : { value: text };
    case 'qty':
    case 'reorderLevel':
      return parseInteger(expandExponent(text).replace(COUNT_UNIT_PATTERN, ''));
    case 'price':
    case 'cost':
      return parseMoney(expandExponent(text));
    case 'category':
      // A shop's own categories are no reason to reject its rows.
      return { value: findLabelledValue(CATEGORY_LABELS, text) };
    case 'condition': {
      const value = findLabelledValue(CONDITION_LABELS, text);
      return value ? { value } : { error: 'condition_unknown' };
    }
    default:
      return { value: text };
  }
}

import type { TFunction } from 'i18next';
import { CSV_LIMITS } from '../../../domain/limits';
import type { CsvError } from '../../../domain/stock/csv/csvError';
import { joinDetails } from '../../utils/joinDetails';

const MAX_QUOTED_LENGTH = 30;

/** Returns the error's row and column, and its explanation. */
export function translateCsvError(
  t: TFunction,
  { rowNumber, column, code, cellText = '' }: CsvError,
) {
  const columnName = column ? t(`stock.fields.${column}`) : '';
  const text =
    cellText.length > MAX_QUOTED_LENGTH ? `${cellText.slice(0, MAX_QUOTED_LENGTH)}…` : cellText;

  return {
    location: joinDetails(t('stock.import.row', { rowNumber }), columnName),
    message: t(`stock.csvErrors.${code}`, { ...CSV_LIMITS, rowNumber, columnName, text }),
  };
}

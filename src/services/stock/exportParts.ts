import type { TFunction } from 'i18next';
import { PART_COLUMNS, type PartColumn } from '../../../domain/stock/csv/csvLabels';
import type { PartWithCost } from '../../../domain/stock/planPartImport';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { Account } from '../account/Account';
import type { CsvRow } from '../export/buildCsv';
import { shareCsv } from '../export/shareExport';
import { loadPartsWithCosts } from './loadParts';

function getCellValue(part: PartWithCost, column: PartColumn, t: TFunction): CsvRow[number] {
  switch (column) {
    case 'category':
      return t(`stock.categories.${part.category}`);
    case 'condition':
      return t(`stock.conditions.${part.condition}`);
    default:
      return part[column];
  }
}

/** Returns a header and one row per part, in the form that parsePartsCsv reads back. */
export function buildPartRows(parts: PartWithCost[], t: TFunction): CsvRow[] {
  return [
    PART_COLUMNS.map(column => t(`stock.fields.${column}`)),
    ...parts.map(part => PART_COLUMNS.map(column => getCellValue(part, column, t))),
  ];
}

export async function exportParts(
  account: Account,
  businessId: string,
  t: TFunction,
): Promise<void> {
  const parts = await loadPartsWithCosts(account.database, businessId);
  const date = getKigaliDate(account.device.getCurrentTime());
  await shareCsv(account, `${t('common.tabs.Stock')} ${date}`, buildPartRows(parts, t));
}

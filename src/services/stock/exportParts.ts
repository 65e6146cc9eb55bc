import type { TFunction } from 'i18next';
import { PART_COLUMNS } from '../../../domain/stock/csv/csvLabels';
import type { PartWithCost } from '../../../domain/stock/planPartImport';
import { getKigaliDate } from '../../../domain/time/kigaliTime';
import { Account } from '../account/Account';
import type { CsvRow } from '../export/buildCsv';
import { shareCsv } from '../export/shareExport';
import { loadPartsWithCosts } from './loadParts';

/** Returns a header and one row per part, in the form that parsePartsCsv reads back. */
export function buildPartRows(parts: PartWithCost[], t: TFunction): CsvRow[] {
  const categoryLabels = t('stock.categories', { returnObjects: true });
  const conditionLabels = t('stock.conditions', { returnObjects: true });
  const rows = parts.map(part => {
    const cells = {
      ...part,
      category: categoryLabels[part.category],
      condition: conditionLabels[part.condition],
    };
    return PART_COLUMNS.map(column => cells[column]);
  });
  return [PART_COLUMNS.map(column => t(`stock.fields.${column}`)), ...rows];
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

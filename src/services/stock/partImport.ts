import { Base64 } from 'js-base64';
import { LIMITS, MAX_CSV_SIZE_BYTES } from '../../../domain/limits';
import type { CsvError } from '../../../domain/stock/csv/csvError';
import type { PartImportRow } from '../../../domain/stock/importParts';
import { parsePartsCsv, type ParsedPartsCsv } from '../../../domain/stock/parsePartsCsv';
import { planPartImport, type PartImportPlan } from '../../../domain/stock/planPartImport';
import type { PickedFile } from '../../platform/files';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { Account } from '../account/Account';
import { Outbox } from '../outbox/Outbox';
import { loadPartsWithCosts } from './loadParts';

export interface PartImportPreview extends PartImportPlan {
  fileName: string | null;
  errors: CsvError[];
}

const OVERSIZED_FILE_RESULT: ParsedPartsCsv = {
  parts: [],
  errors: [{ rowNumber: 1, code: 'file_too_large' }],
};

async function readPartsFile(
  { device: { fileSystem }, files }: Account,
  file: PickedFile,
): Promise<ParsedPartsCsv> {
  if ((file.sizeBytes ?? 0) > MAX_CSV_SIZE_BYTES) {
    return OVERSIZED_FILE_RESULT;
  }
  const path = files.getFilePath('stock-import.csv');
  await fileSystem.importFile(file.uri, path);
  try {
    // A picker may not report the size, so the copy is measured.
    if ((await fileSystem.getFileSize(path)) > MAX_CSV_SIZE_BYTES) {
      return OVERSIZED_FILE_RESULT;
    }
    return parsePartsCsv(Base64.decode(await fileSystem.readBase64(path)));
  } finally {
    await fileSystem.removeFile(path);
  }
}

/** Reads a picked file and compares it with the stock. It changes nothing. */
export async function previewPartImport(
  account: Account,
  businessId: string,
  file: PickedFile,
): Promise<PartImportPreview> {
  const { parts, errors } = await readPartsFile(account, file);
  const plan = planPartImport(parts, await loadPartsWithCosts(account.database, businessId));
  return { ...plan, errors, fileName: file.name };
}

/** Queues the rows in batches. After an interruption, importing the file again adds the rest. */
export async function submitPartImport(
  outbox: Outbox,
  { rows, ...options }: { businessId: string; isListed: boolean; rows: PartImportRow[] },
  onProgress?: (savedRowCount: number) => void,
): Promise<void> {
  let savedRowCount = 0;
  const inputs = splitIntoBatches(rows, LIMITS.importBatchSize).map(batch => ({
    ...options,
    rows: batch,
  }));
  await outbox.submitCommands('importParts', inputs, input => {
    savedRowCount += input.rows.length;
    onProgress?.(savedRowCount);
  });
}

import { Base64 } from 'js-base64';
import { LIMITS, MAX_CSV_SIZE_BYTES } from '../../../domain/limits';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import type { CsvError } from '../../../domain/stock/csv/csvError';
import type { PartImportRow } from '../../../domain/stock/importParts';
import { createPartsCsvParser, type ParsedPartsCsv } from '../../../domain/stock/parsePartsCsv';
import { planPartImport, type PartImportPlan } from '../../../domain/stock/planPartImport';
import type { PickedFile } from '../../platform/files';
import { forEachInTimeSlices } from '../../utils/forEachInTimeSlices';
import { Account } from '../account/Account';
import { Outbox } from '../outbox/Outbox';
import { loadPartsWithCosts } from './loadParts';

export interface PartImportPreview extends PartImportPlan {
  fileName: string | null;
  errors: CsvError[];
}

export interface RowProgress {
  doneRowCount: number;
  rowCount: number;
}

type ProgressListener = (progress: RowProgress) => void;

const OVERSIZED_FILE_RESULT: ParsedPartsCsv = {
  parts: [],
  errors: [{ rowNumber: 1, code: 'file_too_large' }],
};

/** Returns null for a file over MAX_CSV_SIZE_BYTES. */
async function readFileText(
  { device: { fileSystem }, files }: Account,
  file: PickedFile,
): Promise<string | null> {
  if ((file.sizeBytes ?? 0) > MAX_CSV_SIZE_BYTES) {
    return null;
  }
  const path = files.getFilePath('stock-import.csv');
  await fileSystem.importFile(file.uri, path);
  try {
    // A picker may not report the size, so the copy is measured.
    if ((await fileSystem.getFileSize(path)) > MAX_CSV_SIZE_BYTES) {
      return null;
    }
    return Base64.decode(await fileSystem.readBase64(path));
  } finally {
    await fileSystem.removeFile(path);
  }
}

async function parseInTimeSlices(
  text: string,
  onProgress?: ProgressListener,
): Promise<ParsedPartsCsv> {
  const { result, rows, parseRows } = createPartsCsvParser(text);
  let doneRowCount = 0;
  await forEachInTimeSlices(rows, batch => {
    parseRows(batch);
    doneRowCount += batch.length;
    onProgress?.({ doneRowCount, rowCount: rows.length });
  });
  return result;
}

/** Reads a picked file and compares it with the stock. It changes nothing. */
export async function previewPartImport(
  account: Account,
  businessId: string,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<PartImportPreview> {
  const text = await readFileText(account, file);
  const { parts, errors } =
    text === null ? OVERSIZED_FILE_RESULT : await parseInTimeSlices(text, onProgress);
  const plan = planPartImport(parts, await loadPartsWithCosts(account.database, businessId));
  return { ...plan, errors, fileName: file.name };
}

/** Queues the rows in batches. After an interruption, importing the file again adds the rest. */
export async function submitPartImport(
  outbox: Outbox,
  { rows, ...options }: { businessId: string; isListed: boolean; rows: PartImportRow[] },
  onProgress?: ProgressListener,
): Promise<void> {
  let doneRowCount = 0;
  const inputs = splitIntoBatches(rows, LIMITS.importBatchSize).map(batch => ({
    ...options,
    rows: batch,
  }));
  await outbox.submitCommands('importParts', inputs, input => {
    doneRowCount += input.rows.length;
    onProgress?.({ doneRowCount, rowCount: rows.length });
  });
}

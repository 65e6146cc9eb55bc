import Papa from 'papaparse';
import { LIMITS } from '../../../domain/limits';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import { Account } from '../account/Account';
import { buildCsv, type CsvRow } from './buildCsv';
import { buildPdf } from './buildPdf';
import type { PdfContent } from './PdfContent';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' };

type FileExtension = keyof typeof MIME_TYPES;

const CSV_BATCH_SIZE = 250;

/** baseName can be user text: characters that are unsafe in a file name are replaced. */
function getExportPath({ files }: Account, baseName: string, extension: FileExtension): string {
  const safeName = baseName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\W+/g, '-')
    .slice(0, LIMITS.nameLength);
  return files.getFilePath(`${safeName}.${extension}`);
}

export async function shareTextFile(
  account: Account,
  baseName: string,
  extension: FileExtension,
  writeContent: (appendText: (text: string) => Promise<void>) => Promise<void>,
): Promise<void> {
  const { fileSystem, sharing } = account.device;
  const path = getExportPath(account, baseName, extension);
  await fileSystem.writeBase64(path, '');
  await writeContent(text => fileSystem.appendText(path, text));
  await sharing.shareFile(path, MIME_TYPES[extension]);
}

export async function sharePdf(
  account: Account,
  baseName: string,
  content: PdfContent,
): Promise<void> {
  const { fileSystem, sharing } = account.device;
  const path = getExportPath(account, baseName, 'pdf');
  await fileSystem.writeBase64(path, await buildPdf(content));
  await sharing.shareFile(path, MIME_TYPES.pdf);
}

export function shareCsv(account: Account, baseName: string, rows: CsvRow[]): Promise<void> {
  return shareTextFile(account, baseName, 'csv', async appendText => {
    // The byte order mark makes Excel read UTF-8.
    await appendText(Papa.BYTE_ORDER_MARK);
    for (const batch of splitIntoBatches(rows, CSV_BATCH_SIZE)) {
      await appendText(`${buildCsv(batch)}\r\n`);
    }
  });
}

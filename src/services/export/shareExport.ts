import { Base64 } from 'js-base64';
import { LIMITS } from '../../../domain/limits';
import { Account } from '../account/Account';
import { buildCsv, type CsvRow } from './buildCsv';
import { buildPdf } from './buildPdf';
import type { PdfContent } from './PdfContent';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' };

/** baseName can be user text: characters that are unsafe in a file name are replaced. */
export async function shareBase64File(
  account: Account,
  baseName: string,
  extension: keyof typeof MIME_TYPES,
  data: string,
): Promise<void> {
  const safeName = baseName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\W+/g, '-')
    .slice(0, LIMITS.nameLength);
  const path = account.files.getFilePath(`${safeName}.${extension}`);
  await account.device.fileSystem.writeBase64(path, data);
  await account.device.sharing.shareFile(path, MIME_TYPES[extension]);
}

export async function sharePdf(
  account: Account,
  baseName: string,
  content: PdfContent,
): Promise<void> {
  await shareBase64File(account, baseName, 'pdf', await buildPdf(content));
}

export function shareCsv(account: Account, baseName: string, rows: CsvRow[]): Promise<void> {
  return shareBase64File(account, baseName, 'csv', Base64.encode(buildCsv(rows)));
}

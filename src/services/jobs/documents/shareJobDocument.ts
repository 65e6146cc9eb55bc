import type { Invoice } from '../../../../domain/billing/invoice';
import type { Quote } from '../../../../domain/billing/quote';
import type { Inspection } from '../../../../domain/inspections/inspection';
import type { Payment } from '../../../../domain/payments/payment';
import { Account } from '../../account/Account';
import type { PdfContent } from '../../export/PdfContent';
import { sharePdf } from '../../export/shareExport';
import type { JobRecords } from '../loadJobRecords';
import { getInvoicePdf, getQuotePdf } from './billPdfs';
import type { DocumentLocale } from './DocumentLocale';
import { getReceiptPdf } from './getReceiptPdf';
import { loadInspectionPdf } from './loadInspectionPdf';

export type JobDocument =
  | { kind: 'invoice'; record: Invoice }
  | { kind: 'receipt'; record: Payment }
  | { kind: 'quote'; record: Quote }
  | { kind: 'inspection'; record: Inspection };

/** Void bills have no PDF, and only a confirmed payment has a receipt. */
export function listJobDocuments({
  invoice,
  payments,
  quotes,
  inspection,
}: JobRecords): JobDocument[] {
  return [
    ...(invoice ? [{ kind: 'invoice' as const, record: invoice }] : []),
    ...payments
      .filter(({ status }) => status === 'confirmed')
      .map(record => ({ kind: 'receipt' as const, record })),
    ...quotes
      .filter(({ status }) => status !== 'void')
      .map(record => ({ kind: 'quote' as const, record })),
    ...(inspection ? [{ kind: 'inspection' as const, record: inspection }] : []),
  ];
}

async function loadPdfContent(
  account: Account,
  locale: DocumentLocale,
  records: JobRecords,
  { kind, record }: JobDocument,
): Promise<PdfContent> {
  switch (kind) {
    case 'invoice':
      return getInvoicePdf(locale, records, record);
    case 'receipt':
      return getReceiptPdf(locale, records, record);
    case 'quote':
      return getQuotePdf(locale, records.job, record);
    case 'inspection':
      return loadInspectionPdf(locale, account, records.job, record);
  }
}

export async function shareJobDocument(
  account: Account,
  locale: DocumentLocale,
  records: JobRecords,
  document: JobDocument,
): Promise<void> {
  const content = await loadPdfContent(account, locale, records, document);
  await sharePdf(
    account,
    `${content.title} ${locale.formatReference('JOB', records.job)} ${records.job.plate}`,
    content,
  );
}

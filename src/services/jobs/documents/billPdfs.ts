import type { Bill } from '../../../../domain/billing/bill';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import { compareInvoice } from '../../../../domain/billing/compareInvoice';
import type { Invoice } from '../../../../domain/billing/invoice';
import type { Quote } from '../../../../domain/billing/quote';
import { getJobPayee } from '../../../../domain/jobs/getJobPayee';
import type { Job } from '../../../../domain/jobs/job';
import { buildUssdCode } from '../../../../domain/payments/buildUssdCode';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import { joinDetails } from '../../../utils/joinDetails';
import type { PdfBlock, PdfContent } from '../../export/PdfContent';
import type { JobRecords } from '../loadJobRecords';
import { getDifferenceRows, getQuoteTitle, getTotalRows } from './billText';
import type { DocumentLocale } from './DocumentLocale';
import {
  getJobPartiesBlock,
  getJobPdfFrame,
  getParagraphBlocks,
  removeBlankLines,
} from './jobPdfBlocks';

function getLinesBlock({ t, formatNumber, formatQuantity }: DocumentLocale, bill: Bill): PdfBlock {
  return {
    type: 'table',
    columns: [
      { title: t('billing.description'), weight: 6 },
      { title: t('billing.quantity'), weight: 1.5, align: 'right' },
      { title: t('billing.unitPrice'), weight: 2.4, align: 'right' },
      { title: t('payments.amount'), weight: 2.2, align: 'right' },
    ],
    rows: bill.lines.map(line => [
      { text: line.description, detail: t(`billing.kinds.${line.kind}`) },
      formatQuantity(line.qty),
      formatNumber(line.unitPrice),
      formatNumber(calculateLineTotal(line)),
    ]),
  };
}

export function getQuotePdf(locale: DocumentLocale, job: Job, quote: Quote): PdfContent {
  const { t, formatFullDate, formatTime } = locale;
  const { approval } = quote;

  return {
    ...getJobPdfFrame(locale, job),
    title: getQuoteTitle(t, quote),
    subtitleLines: [
      formatFullDate(quote.issuedAt),
      joinDetails(
        t('billing.revision', { revision: quote.revision }),
        t(`billing.quoteStatuses.${quote.status}`),
      ),
    ],
    blocks: [
      getJobPartiesBlock(locale, job),
      getLinesBlock(locale, quote),
      { type: 'totals', rows: getTotalRows(locale, { ...quote, totals: quote }) },
      ...getParagraphBlocks([
        job.promisedAt !== null &&
          t('jobs.readyBy', {
            time: `${formatFullDate(job.promisedAt)}, ${formatTime(job.promisedAt)}`,
          }),
        approval &&
          joinDetails(t(`billing.approvals.${approval.channel}`), formatFullDate(approval.at)),
      ]),
      ...getParagraphBlocks([t('billing.quoteNotice')], true),
    ],
  };
}

function getDifferenceBlocks(
  locale: DocumentLocale,
  invoice: Invoice,
  quotes: Quote[],
): PdfBlock[] {
  const { t } = locale;
  const comparison = compareInvoice(invoice, quotes);
  if (!comparison) {
    return [];
  }
  return [
    { type: 'heading', text: t('billing.differences.title') },
    {
      type: 'paragraph',
      text: t('billing.differences.summary', {
        approvedTotal: comparison.approvedTotal,
        total: invoice.total,
      }),
    },
    {
      type: 'table',
      columns: [
        { title: t('billing.description'), weight: 4 },
        { title: t('payments.amount'), weight: 1, align: 'right' },
      ],
      rows: getDifferenceRows(locale, invoice, comparison).map(row => [
        { text: row.title, detail: row.detail },
        row.amountText,
      ]),
    },
  ];
}

/** Prints the job's issued invoice. */
export function getInvoicePdf(
  locale: DocumentLocale,
  { job, quotes, payments }: JobRecords,
  invoice: Invoice,
): PdfContent {
  const { t, formatFullDate, formatMoney, formatNumber, formatReference } = locale;
  const { paidAmount, dueAmount, overpaidAmount } = calculateBalance(invoice.total, payments);
  const ussdCode = dueAmount > 0 && buildUssdCode(getJobPayee(job), dueAmount, job.customerPhone);

  return {
    ...getJobPdfFrame(locale, job, invoice),
    title: t('billing.invoice'),
    subtitleLines: removeBlankLines([
      formatReference('INV', invoice),
      formatFullDate(invoice.issuedAt),
      invoice.ebmReceiptNumber && t('billing.ebmValue', { number: invoice.ebmReceiptNumber }),
    ]),
    blocks: [
      getJobPartiesBlock(locale, job, invoice),
      getLinesBlock(locale, invoice),
      {
        type: 'totals',
        rows: [
          ...getTotalRows(locale, { ...invoice, totals: invoice }),
          { label: t('payments.paid'), value: formatNumber(paidAmount) },
          {
            label: t(overpaidAmount > 0 ? 'payments.overpaid' : 'payments.leftToPay'),
            value: formatMoney(overpaidAmount > 0 ? overpaidAmount : dueAmount),
            isEmphasized: true,
          },
        ],
      },
      ...getParagraphBlocks([
        ussdCode && t('payments.payByUssd', { ussdCode }),
        job.warrantyEndsOn && t('jobs.warrantyUntil', { date: formatFullDate(job.warrantyEndsOn) }),
      ]),
      ...getParagraphBlocks([t('billing.ebmNotice')], true),
      ...getDifferenceBlocks(locale, invoice, quotes),
    ],
  };
}

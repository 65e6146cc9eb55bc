import { findExpectedTotal } from '../../../../domain/billing/approvedPricing';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import type { Payment } from '../../../../domain/payments/payment';
import type { PdfContent } from '../../export/PdfContent';
import type { JobRecords } from '../loadJobRecords';
import type { DocumentLocale } from './DocumentLocale';
import {
  getJobPartiesBlock,
  getJobPdfFrame,
  getParagraphBlocks,
  removeBlankLines,
} from './jobPdfBlocks';

export function getReceiptPdf(
  locale: DocumentLocale,
  records: JobRecords,
  payment: Payment,
): PdfContent {
  const { t, formatFullDate, formatMoney, formatNumber, formatReference, formatTime } = locale;
  const { job, invoice, quotes, payments } = records;
  const total = findExpectedTotal(invoice, quotes);
  // Later payments are left out, so the balance is the one that this payment left.
  const balance = calculateBalance(
    total ?? 0,
    payments.filter(({ at }) => at <= payment.at),
  );
  const balanceRows = [
    {
      label: t(invoice ? 'billing.invoiceTotal' : 'billing.quoteTotal'),
      value: formatNumber(total ?? 0),
    },
    { label: t('payments.paidToDate'), value: formatNumber(balance.paidAmount) },
    { label: t('payments.leftToPay'), value: formatNumber(balance.dueAmount) },
  ];

  return {
    ...getJobPdfFrame(locale, job, invoice),
    title: t('payments.receipt'),
    subtitleLines: removeBlankLines([
      `${formatFullDate(payment.at)}, ${formatTime(payment.at)}`,
      invoice ? formatReference('INV', invoice) : t('payments.deposit'),
    ]),
    blocks: [
      getJobPartiesBlock(locale, job, invoice),
      {
        type: 'table',
        columns: [
          { title: t('payments.method'), weight: 2 },
          { title: t('payments.reference'), weight: 2 },
          { title: t('payments.amount'), weight: 1, align: 'right' },
        ],
        rows: [
          [
            t(`payments.methods.${payment.method}`),
            payment.reference ?? '',
            formatNumber(payment.amount),
          ],
        ],
      },
      {
        type: 'totals',
        rows: [
          { label: t('payments.received'), value: formatMoney(payment.amount), isEmphasized: true },
          ...(total === null ? [] : balanceRows),
        ],
      },
      ...getParagraphBlocks([t('billing.ebmNotice')], true),
    ],
  };
}

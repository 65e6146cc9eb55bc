import type { TFunction } from 'i18next';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { getDebtAgeDays, type JobDebt } from '../../../../domain/reports/findJobDebt';
import { REVENUE_KINDS } from '../../../../domain/reports/revenue';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import type { Formatters } from '../../../utils/createFormatters';
import type { CsvRow } from '../../export/buildCsv';
import type { JobRecords } from '../loadJobRecords';
import type { JobRevenueEntry } from '../loadRevenueEntries';
import type { DocumentLocale } from './DocumentLocale';

function getJobColumnTitles(t: TFunction): string[] {
  return [
    t('jobs.job'),
    t('billing.invoice'),
    t('customers.customer'),
    t('common.phone'),
    t('vehicles.plate'),
  ];
}

function getJobCells(
  { formatReference }: Formatters,
  { job, invoice }: Pick<JobRecords, 'job' | 'invoice'>,
): CsvRow {
  return [
    formatReference('JOB', job),
    invoice && formatReference('INV', invoice),
    job.customerName,
    formatPhone(job.customerPhone),
    job.plate,
  ];
}

/** Returns a header, then one row per payment. */
export function getRevenueCsvRows(locale: DocumentLocale, entries: JobRevenueEntry[]): CsvRow[] {
  const { t, formatTime } = locale;
  return [
    [
      t('reports.date'),
      t('jobs.time'),
      t('payments.method'),
      t('payments.reference'),
      t('payments.amount'),
      ...REVENUE_KINDS.map(kind => t(`reports.kinds.${kind}`)),
      ...getJobColumnTitles(t),
    ],
    ...entries.map(({ payment, records, amountsByKind }) => [
      payment.date,
      formatTime(payment.at),
      t(`payments.methods.${payment.method}`),
      payment.reference,
      payment.amount,
      ...REVENUE_KINDS.map(kind => amountsByKind[kind]),
      ...(records ? getJobCells(locale, records) : []),
    ]),
  ];
}

export function getDebtCsvRows(
  locale: DocumentLocale,
  debts: JobDebt[],
  currentTime: number,
): CsvRow[] {
  const { t } = locale;
  return [
    [
      ...getJobColumnTitles(t),
      t('billing.total'),
      t('payments.leftToPay'),
      t('reports.owedSince'),
      t('reports.daysOwed'),
    ],
    ...debts.map(debt => [
      ...getJobCells(locale, debt),
      debt.total,
      debt.dueAmount,
      getKigaliDate(debt.owedSince),
      getDebtAgeDays(debt, currentTime),
    ]),
  ];
}

import type { TFunction } from 'i18next';
import { calculateLineTotal, type Totals } from '../../../../domain/billing/calculateTotals';
import type { InvoiceComparison, LineChange } from '../../../../domain/billing/compareInvoice';
import type { LineItem, Pricing } from '../../../../domain/billing/pricing';
import type { Quote } from '../../../../domain/billing/quote';
import type { Formatters } from '../../../utils/createFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import type { DocumentLocale } from './DocumentLocale';

export interface TotalsTerms extends Partial<Pick<Pricing, 'taxMode' | 'discount'>> {
  totals: Totals;
  taxRatePct: number;
}

/** The rows under a bill's lines, on screen and in its PDF. */
export function getTotalRows(
  { t, formatMoney, formatNumber, formatQuantity }: DocumentLocale,
  { totals, taxRatePct, taxMode, discount = 0 }: TotalsTerms,
): { label: string; value: string; isEmphasized?: boolean }[] {
  const isIncluded = taxMode === 'included';
  const linesTotal = (isIncluded ? totals.total : totals.subtotal) + discount;
  const discountRows = [
    { label: t('billing.beforeDiscount'), value: formatNumber(linesTotal) },
    { label: t('billing.discount'), value: formatNumber(-discount) },
  ];

  return [
    ...(discount > 0 ? discountRows : []),
    {
      label: t(isIncluded ? 'billing.netOfVat' : 'billing.subtotal'),
      value: formatNumber(totals.subtotal),
    },
    {
      label: t(isIncluded ? 'billing.vatIncluded' : 'billing.vat', {
        rate: formatQuantity(taxRatePct),
      }),
      value: formatNumber(totals.tax),
    },
    { label: t('billing.total'), value: formatMoney(totals.total), isEmphasized: true },
  ];
}

export function getQuoteTitle(t: TFunction, quote: Quote): string {
  return quote.supplementNumber > 0
    ? t('billing.supplement', { number: quote.supplementNumber })
    : t('billing.quote');
}

export function formatLinePrice(
  { formatNumber, formatQuantity }: Formatters,
  line: LineItem,
): string {
  return `${formatQuantity(line.qty)} × ${formatNumber(line.unitPrice)}`;
}

export interface DifferenceRow {
  title: string;
  detail: string;
  /** The signed change before tax; empty where it has no single amount. */
  amountText: string;
}

function formatSignedAmount({ formatNumber }: Formatters, amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatNumber(amount)}`;
}

function describeLineChange(
  locale: DocumentLocale,
  { approvedLine, invoicedLine }: LineChange,
): string {
  if (!approvedLine || !invoicedLine) {
    return locale.t(approvedLine ? 'billing.differences.removed' : 'billing.differences.added');
  }
  return locale.t('billing.differences.changed', {
    approvedText: joinDetails(
      approvedLine.description !== invoicedLine.description && approvedLine.description,
      formatLinePrice(locale, approvedLine),
    ),
  });
}

export function getDifferenceRows(
  locale: DocumentLocale,
  invoice: Pricing,
  comparison: InvoiceComparison,
): DifferenceRow[] {
  const { t, formatNumber, formatQuantity } = locale;
  const { discount, taxMode, taxRatePct } = comparison.approvedPricing;
  const getLineTotal = (line: LineItem | null) => (line ? calculateLineTotal(line) : 0);

  const rows = comparison.lineChanges.map(change => ({
    title: (change.invoicedLine ?? change.approvedLine)?.description ?? '',
    detail: describeLineChange(locale, change),
    amountText: formatSignedAmount(
      locale,
      getLineTotal(change.invoicedLine) - getLineTotal(change.approvedLine),
    ),
  }));
  if (comparison.isDiscountChanged) {
    rows.push({
      title: t('billing.discount'),
      detail:
        discount === 0
          ? t('billing.differences.added')
          : t('billing.differences.changed', { approvedText: formatNumber(discount) }),
      amountText: formatSignedAmount(locale, discount - invoice.discount),
    });
  }
  if (comparison.isTaxChanged) {
    const approvedText = joinDetails(
      `${formatQuantity(taxRatePct)}%`,
      t(`billing.taxModes.${taxMode}`),
    );
    rows.push({
      title: t('billing.taxRate'),
      detail: t('billing.differences.changed', { approvedText }),
      amountText: '',
    });
  }
  if (comparison.isRoundingOnly) {
    rows.push({
      title: t('billing.differences.rounding'),
      detail: t('billing.differences.roundingDetail'),
      amountText: '',
    });
  }
  return rows;
}

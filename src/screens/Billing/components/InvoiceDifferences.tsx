import { calculateTotals } from '../../../../domain/billing/calculateTotals';
import { compareInvoice } from '../../../../domain/billing/compareInvoice';
import type { Pricing } from '../../../../domain/billing/pricing';
import type { Quote } from '../../../../domain/billing/quote';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { getDifferenceRows } from '../../../services/jobs/documents/billText';
import { useDocumentLocale } from '../hooks/useDocumentLocale';
import { BillLineRow } from './BillLineRow';

/** Lists how an invoice differs from the approved quotes. Renders nothing when it does not. */
export function InvoiceDifferences({ invoice, quotes }: { invoice: Pricing; quotes: Quote[] }) {
  const locale = useDocumentLocale();
  const { t } = locale;
  const comparison = compareInvoice(invoice, quotes);

  if (!comparison) {
    return null;
  }
  return (
    <Card>
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title={t('billing.differences.title')}
        message={t('billing.differences.summary', {
          approvedTotal: comparison.approvedTotal,
          total: calculateTotals(invoice).total,
        })}
      />
      {getDifferenceRows(locale, invoice, comparison).map((row, index) => (
        <BillLineRow key={index} {...row} />
      ))}
    </Card>
  );
}

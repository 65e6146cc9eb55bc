import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../../domain/billing/invoice';
import { calculateBalance } from '../../../../domain/payments/calculateBalance';
import type { Payment } from '../../../../domain/payments/payment';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { BalancePill } from '../../Payments/components/BalancePill';
import { BillCard } from './BillCard';

export function InvoiceSection({ invoice, payments }: { invoice: Invoice; payments: Payment[] }) {
  const { t } = useTranslation();
  const { formatMoney, formatReference } = useFormatters();
  const balance = calculateBalance(invoice.total, payments);

  return (
    <>
      <SectionTitle title={t('billing.invoice')} />
      <BillCard
        bill={invoice}
        caption={formatReference('INV', invoice)}
        statusPill={<BalancePill balance={balance} isSettled={invoice.status === 'paid'} />}
      >
        {balance.paidAmount > 0 && balance.dueAmount > 0 && (
          <AmountRow label={t('payments.leftToPay')} value={formatMoney(balance.dueAmount)} />
        )}
        {balance.overpaidAmount > 0 && (
          <AmountRow label={t('payments.overpaid')} value={formatMoney(balance.overpaidAmount)} />
        )}
        <AppText variant="caption" color="muted">
          {joinDetails(
            invoice.businessTin && t('billing.garageTinValue', { tin: invoice.businessTin }),
            invoice.customerTin && t('billing.customerTinValue', { tin: invoice.customerTin }),
            invoice.ebmReceiptNumber && t('billing.ebmValue', { number: invoice.ebmReceiptNumber }),
            t('billing.ebmNotice'),
          )}
        </AppText>
      </BillCard>
    </>
  );
}

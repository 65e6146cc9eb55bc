import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../../domain/billing/invoice';
import { Pill } from '../../../components/content/Pill';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function VoidInvoiceList({ invoices }: { invoices: Invoice[] }) {
  const { t } = useTranslation();
  const { formatMoney, formatReference } = useFormatters();
  const voidInvoices = invoices.filter(invoice => invoice.status === 'void');

  return (
    voidInvoices.length > 0 && (
      <ListCard>
        {voidInvoices.map(invoice => (
          <ListRow
            key={invoice.id}
            title={joinDetails(formatReference('INV', invoice), formatMoney(invoice.total))}
            subtitle={invoice.voidReason}
            trailing={<Pill tone="neutral" label={t('billing.quoteStatuses.void')} />}
          />
        ))}
      </ListCard>
    )
  );
}

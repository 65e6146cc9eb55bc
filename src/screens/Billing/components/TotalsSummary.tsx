import { useTranslation } from 'react-i18next';
import type { Totals } from '../../../../domain/billing/calculateTotals';
import { AmountRow } from '../../../components/content/AmountRow';
import { Column } from '../../../components/layout/Column';
import { useFormatters } from '../../../hooks/useFormatters';

export function TotalsSummary({ totals, taxRatePct }: { totals: Totals; taxRatePct: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatQuantity } = useFormatters();
  return (
    <Column gap="xs">
      <AmountRow label={t('billing.subtotal')} value={formatNumber(totals.subtotal)} />
      <AmountRow
        label={t('billing.vat', { rate: formatQuantity(taxRatePct) })}
        value={formatNumber(totals.tax)}
      />
      <AmountRow isTotal label={t('billing.total')} value={formatMoney(totals.total)} />
    </Column>
  );
}

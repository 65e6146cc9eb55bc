import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateLineTotal } from '../../../../domain/billing/calculateTotals';
import type { CounterSale } from '../../../../domain/stock/counterSale';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { Button } from '../../../components/controls/Button';
import { Divider } from '../../../components/layout/Divider';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

const PAGE_SIZE = 10;

function CounterSaleSheet({ sale, onClose }: { sale: CounterSale; onClose(): void }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();

  async function submitReturn() {
    await outbox.submitCommand('returnCounterSale', { saleId: sale.id });
    onClose();
  }

  return (
    <Sheet
      title={t('stock.sale.title')}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('changes.returnCounterSale')}
          onPress={() => runAction(submitReturn)}
        />
      }
    >
      {sale.lines.map(line => (
        <AmountRow
          key={line.partId}
          label={`${formatNumber(line.qty)} × ${line.name}`}
          value={formatNumber(calculateLineTotal(line))}
        />
      ))}
      <Divider />
      <AmountRow isTotal label={t('orders.total')} value={formatMoney(sale.total)} />
      <AppText variant="caption" color="muted">
        {t('stock.sale.returnHint')}
      </AppText>
    </Sheet>
  );
}

export function CounterSalesSection({ sales }: { sales: CounterSale[] }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedSale, setSelectedSale] = useState<CounterSale | null>(null);

  if (sales.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('orders.report.counterSales')} />
      <ListCard>
        {sales.slice(0, visibleCount).map(sale => (
          <ListRow
            key={sale.id}
            title={sale.lines.map(line => line.name).join(' · ')}
            subtitle={joinDetails(formatDateTime(sale.at), t(`payments.methods.${sale.method}`))}
            {...(sale.isReturned
              ? { trailing: <Pill tone="neutral" label={t('stock.reasons.returned')} /> }
              : { value: formatNumber(sale.total), onPress: () => setSelectedSale(sale) })}
          />
        ))}
      </ListCard>
      {sales.length > visibleCount && (
        <Button
          variant="link"
          label={t('stock.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selectedSale && (
        <CounterSaleSheet sale={selectedSale} onClose={() => setSelectedSale(null)} />
      )}
    </>
  );
}

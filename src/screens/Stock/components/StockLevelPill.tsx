import { useTranslation } from 'react-i18next';
import { isLowStock, type Part } from '../../../../domain/stock/part';
import { Pill } from '../../../components/content/Pill';
import { useFormatters } from '../../../hooks/useFormatters';

export function StockLevelPill({ part }: { part: Part }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if (part.qty === 0) {
    return <Pill tone="danger" label={t('stock.outOfStock')} />;
  }
  if (isLowStock(part)) {
    return <Pill tone="warning" label={t('stock.qtyLeft', { qty: part.qty })} />;
  }
  return <Pill tone="neutral" label={formatNumber(part.qty)} />;
}

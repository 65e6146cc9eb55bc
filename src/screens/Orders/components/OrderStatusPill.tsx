import { useTranslation } from 'react-i18next';
import { hasChangedLines, type Order } from '../../../../domain/orders/order';
import { Pill } from '../../../components/content/Pill';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { ORDER_STATUS_TONES } from '../orderStatusTones';

export function OrderStatusPill({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { viewer } = useOrderViewer(order);

  if (hasChangedLines(order)) {
    return <Pill tone="warning" icon="warning-outline" label={t('orders.notSent')} />;
  }
  const isNew = viewer === 'retailer' && order.status === 'sent';
  return (
    <Pill
      tone={ORDER_STATUS_TONES[order.status]}
      label={t(isNew ? 'orders.new' : `orders.statuses.${order.status}`)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { getLastOrderEventTime } from '../../../../domain/orders/order';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useRecords } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';
import { OrderCard } from './OrderCard';

/** The orders that are tied to a job. Only the garage's owner can read them. */
export function JobOrdersSection({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { data: orders = [] } = useRecords('orders', { where: { jobId } });

  if (orders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('orders.partsOrders')} />
      {sortDescending(orders, getLastOrderEventTime).map(order => (
        <OrderCard key={order.id} order={order} />
      ))}
    </>
  );
}

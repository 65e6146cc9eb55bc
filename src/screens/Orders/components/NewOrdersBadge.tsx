import { CountBadge } from '../../../components/content/CountBadge';
import { useIdentity } from '../../../hooks/useIdentity';
import { useRecords } from '../../../hooks/useRecords';

export function NewOrdersBadge() {
  const { business } = useIdentity();
  const { data: orders = [] } = useRecords('orders', { view: 'open', where: { status: 'sent' } });

  return <CountBadge count={orders.filter(order => order.retailerId === business?.id).length} />;
}

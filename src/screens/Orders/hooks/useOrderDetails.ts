import type { Order } from '../../../../domain/orders/order';
import { calculateBalance, type Balance } from '../../../../domain/payments/calculateBalance';
import type { Payment } from '../../../../domain/payments/payment';
import { useLocalQuery } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';

export interface OrderDetails {
  order: Order;
  /** Newest first. */
  payments: Payment[];
  balance: Balance;
}

/** data is null when the order is not available. */
export function useOrderDetails(orderId: string) {
  return useLocalQuery(
    ['orderDetails', orderId],
    ['orders', 'payments'],
    async (database): Promise<OrderDetails | null> => {
      const order = await database.findRecord('orders', orderId);
      const payments = await database.queryRecords('payments', { where: { orderId } });
      return (
        order && {
          order,
          payments: sortDescending(payments, payment => payment.at),
          balance: calculateBalance(order.total, payments),
        }
      );
    },
  );
}

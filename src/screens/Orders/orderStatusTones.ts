import type { OrderStatus } from '../../../domain/orders/orderStatus';
import type { Tone } from '../../constants/theme';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  sent: 'warning',
  accepted: 'violet',
  packed: 'violet',
  out_for_delivery: 'info',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

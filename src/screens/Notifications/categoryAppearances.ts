import type { NotificationCategory } from '../../../domain/notifications/notificationCategory';
import type { IconName } from '../../components/content/Icon';
import type { Tone } from '../../constants/theme';

export const CATEGORY_APPEARANCES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  messages: { icon: 'chatbubbles-outline', tone: 'info' },
  jobs: { icon: 'construct-outline', tone: 'brand' },
  payments: { icon: 'cash-outline', tone: 'success' },
  orders: { icon: 'receipt-outline', tone: 'violet' },
  deliveries: { icon: 'bicycle-outline', tone: 'info' },
  stock: { icon: 'cube-outline', tone: 'warning' },
  reminders: { icon: 'alarm-outline', tone: 'warning' },
};

export const NOTIFICATION_CATEGORIES = [
  'messages',
  'jobs',
  'payments',
  'orders',
  'deliveries',
  'stock',
  'reminders',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

const CATEGORIES_BY_TYPE_PREFIX: Record<string, NotificationCategory> = {
  message: 'messages',
  job: 'jobs',
  payment: 'payments',
  settlement: 'payments',
  order: 'orders',
  offer: 'deliveries',
  trip: 'deliveries',
  part: 'stock',
};

/** A type that only a newer server knows counts as a job update. */
export function getNotificationCategory(type: string): NotificationCategory {
  return CATEGORIES_BY_TYPE_PREFIX[type.split('_')[0] ?? ''] ?? 'jobs';
}

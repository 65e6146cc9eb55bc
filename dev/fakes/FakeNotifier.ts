import type { LocalNotification, LocalNotifier } from '../../src/platform/notifications';

const MAX_SCHEDULED_COUNT = 50;

type PressListener = Parameters<LocalNotifier['subscribeToPresses']>[0];

export class FakeNotifier implements LocalNotifier {
  readonly shownNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<string, LocalNotification & { timestamp: number }>();
  private pressListener: PressListener | null = null;
  private undeliveredPress: LocalNotification['data'] | null = null;

  constructor(private readonly getCurrentTime: () => number) {}

  async showNotification(notification: LocalNotification) {
    this.shownNotifications.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, timestamp: number) {
    if (timestamp <= this.getCurrentTime()) {
      throw new Error(`trigger.timestamp must be in the future, got ${timestamp}`);
    }
    if (
      !this.scheduledNotifications.has(notification.id) &&
      this.scheduledNotifications.size >= MAX_SCHEDULED_COUNT
    ) {
      throw new Error(`Scheduled notification count must be <= ${MAX_SCHEDULED_COUNT}`);
    }
    this.scheduledNotifications.set(notification.id, { ...notification, timestamp });
  }

  async getScheduledIds() {
    return [...this.scheduledNotifications.keys()];
  }

  async cancelNotifications(ids: string[]) {
    ids.forEach(id => this.scheduledNotifications.delete(id));
  }

  async cancelAllNotifications() {
    this.scheduledNotifications.clear();
  }

  subscribeToPresses(listener: PressListener) {
    this.pressListener = listener;
    this.deliverPress();
    return () => {
      this.pressListener = null;
    };
  }

  /** Shows the scheduled notifications whose time has come, as the operating system would. */
  fireDueNotifications(): void {
    for (const { timestamp, ...notification } of this.scheduledNotifications.values()) {
      if (timestamp <= this.getCurrentTime()) {
        this.scheduledNotifications.delete(notification.id);
        this.shownNotifications.push(notification);
      }
    }
  }

  /** A press without a subscriber is kept, like the one that launches the app. */
  pressNotification(notification: LocalNotification): void {
    this.undeliveredPress = notification.data;
    this.deliverPress();
  }

  private deliverPress(): void {
    if (this.pressListener && this.undeliveredPress) {
      this.pressListener(this.undeliveredPress);
      this.undeliveredPress = null;
    }
  }
}

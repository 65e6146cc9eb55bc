export interface LocalNotification {
  /** Showing or scheduling an existing id replaces that notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface LocalNotifier {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Rejects when timestamp is in the past. Android keeps at most 50 scheduled notifications. */
  scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also delivers the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (data: LocalNotification['data']) => void): () => void;
}

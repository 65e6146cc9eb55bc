import type { NotificationRecord } from '../../domain/notifications/notification';

/** Holds a type and parameters, never a message's text. The phone translates it. */
export type PushMessage = Pick<
  NotificationRecord,
  'id' | 'type' | 'parameters' | 'subjectCollection' | 'subjectId'
>;

export interface PushRegistration {
  accountId: string;
  /** The events that the account's Firestore listeners receive. Returns the unsubscribe function. */
  subscribeToFeed(listener: (message: PushMessage) => void): () => void;
}

export interface PushGateway {
  /** Starts delivery for an account. Returns the function that ends it. */
  register(registration: PushRegistration): () => void;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

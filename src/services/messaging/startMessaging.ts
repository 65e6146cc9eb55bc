import { isNetworkError } from '../../utils/errorCodes';
import { Account } from '../account/Account';
import { QueueWorker, type StepResult } from '../sync/QueueWorker';
import { SubscriptionGroup } from '../sync/SubscriptionGroup';
import { loadRecentThreadSummaries } from './loadThreadSummaries';

/** Lets an open thread write its read receipt first, which makes the delivery receipt unnecessary. */
const DELIVERY_RECEIPT_DELAY_MS = 500;
const PUBLICATION_RETRY_DELAY_MS = 10_000;

async function saveDeliveryReceipts(account: Account): Promise<void> {
  for (const { thread, unreadMessages } of await loadRecentThreadSummaries(account)) {
    const lastMessage = unreadMessages.at(-1);
    if (lastMessage) {
      await account.messenger.saveReceipt(thread.id, 'delivered', lastMessage.updatedAt);
    }
  }
}

async function publishDeviceKey({ device, keyring }: Account): Promise<StepResult> {
  try {
    // Every sent message needs this shared key, so it is derived before the user sends one.
    await keyring.getSharedKey(await keyring.getPublicKey());
    if (device.isOnline.getValue()) {
      await keyring.publishNewKey();
    }
    return 'idle';
  } catch (error) {
    if (isNetworkError(error)) {
      return { retryDelayMs: PUBLICATION_RETRY_DELAY_MS };
    }
    throw error;
  }
}

/** Publishes a new phone's key, and acknowledges incoming messages. Returns the stop function. */
export function startMessaging(account: Account): () => void {
  const { database, device } = account;
  const subscriptions = new SubscriptionGroup();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportError(error: unknown): void {
    // A request that is in progress at sign-out is expected to fail.
    if (!subscriptions.isClosed) {
      device.reportError(error);
    }
  }

  function scheduleReceipts(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => saveDeliveryReceipts(account).catch(reportError),
      DELIVERY_RECEIPT_DELAY_MS,
    );
  }

  const keyWorker = new QueueWorker(() => publishDeviceKey(account), reportError);
  subscriptions.addSubscription(device.isOnline.subscribe(() => keyWorker.start()));
  subscriptions.addSubscription(
    database.cache.changes.subscribe(collections => {
      if (collections.includes('messages') || collections.includes('threads')) {
        scheduleReceipts();
      }
    }),
  );
  keyWorker.start();
  scheduleReceipts();

  return () => {
    subscriptions.close();
    keyWorker.stop();
    clearTimeout(timer);
  };
}

import { withTimeout } from '../../utils/withTimeout';
import { SubscriptionGroup } from '../sync/SubscriptionGroup';
import { findHeldEntries } from './findHeldEntries';
import { Outbox } from './Outbox';
import { getEntryWrites } from './outboxEntry';

const TIMEOUT_MS = 30_000;

/** Resolves once no sendable entry writes a record with one of the ids. */
export async function waitForQueuedChanges({ queue }: Outbox, ids: unknown[]): Promise<void> {
  function hasQueuedChange(): boolean {
    const heldEntries = findHeldEntries(queue.getEntries());
    return queue
      .getEntries()
      .filter(entry => !entry.rejection && !heldEntries.has(entry))
      .some(entry => getEntryWrites(entry).some(write => ids.includes(write.record.id)));
  }
  if (!hasQueuedChange()) {
    return;
  }

  const subscriptions = new SubscriptionGroup();
  const completion = new Promise<void>(resolve =>
    subscriptions.addSubscription(
      queue.entries.subscribe(() => {
        if (!hasQueuedChange()) {
          resolve();
        }
      }),
    ),
  );
  await withTimeout(completion, TIMEOUT_MS).finally(() => subscriptions.close());
}

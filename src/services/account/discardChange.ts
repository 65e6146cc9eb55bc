import { findDependentEntries } from '../outbox/findHeldEntries';
import type { OutboxEntry } from '../outbox/outboxEntry';
import { Account } from './Account';

/** Discards a rejected Outbox entry, with the uploads for the records that it would have created. */
export async function discardChange(account: Account, entry: OutboxEntry): Promise<void> {
  const dependentEntries = findDependentEntries(account.outbox.queue.getEntries(), entry);
  const createdIds = [entry, ...dependentEntries].flatMap(
    discardedEntry => discardedEntry.createdIds,
  );

  await account.outbox.discardEntry(entry.id);
  for (const upload of account.files.uploads.getEntries()) {
    if (upload.parent && createdIds.includes(upload.parent.id)) {
      await account.files.discardUpload(upload.id);
    }
  }
}

import { Account } from './Account';

/** Removes imported files that no record, Outbox entry or draft references, such as a cancelled form's. */
export async function discardOrphanedUploads(account: Account): Promise<void> {
  const uploads = account.files.uploads.getEntries();
  if (uploads.length === 0) {
    return;
  }
  const drafts = await account.drafts.getMany(await account.drafts.getAllKeys());
  const referencingText = JSON.stringify([drafts, account.outbox.queue.getEntries()]);

  for (const upload of uploads) {
    if (!upload.parent && !referencingText.includes(upload.id)) {
      await account.files.discardUpload(upload.id);
    }
  }
}

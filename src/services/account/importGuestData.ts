import { getUserScope } from '../../../domain/records/scopes';
import { Account } from './Account';

async function copyEntries(guest: Account, account: Account): Promise<void> {
  const { queue } = account.outbox;
  const firstSequence = queue.getNextSequence();
  const ownership = { ownerId: account.id, readScopes: [getUserScope(account.id)] };
  const entries = guest.outbox.queue.getEntries().filter(entry => entry.type === 'record');

  await queue.saveEntries(
    entries.map((entry, index) => ({
      ...entry,
      sequence: firstSequence + index,
      write: { ...entry.write, record: { ...entry.write.record, ...ownership } },
    })),
  );
}

async function moveUploads(guest: Account, account: Account): Promise<void> {
  const { fileSystem } = account.device;
  const { uploads } = account.files;
  for (const upload of guest.files.uploads.getEntries()) {
    const data = await fileSystem.readBase64(guest.files.getFilePath(upload.id));
    await fileSystem.writeBase64(account.files.getFilePath(upload.id), data);
    await uploads.saveEntries([{ ...upload, sequence: uploads.getNextSequence() }]);
    await guest.files.discardUpload(upload.id);
  }
}

/** Moves the guest's records and files into the account. Entries keep their ids, so a rerun is safe. */
export async function importGuestData(guest: Account, account: Account): Promise<void> {
  await copyEntries(guest, account);
  await moveUploads(guest, account);
  await guest.outbox.queue.removeEntries(guest.outbox.queue.getEntries().map(entry => entry.id));
}

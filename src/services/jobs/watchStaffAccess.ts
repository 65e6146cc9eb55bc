import { canReadRecord } from '../../../domain/records/scopes';
import { Account } from '../account/Account';
import { discardChange } from '../account/discardChange';
import { getEntryWrites, type OutboxEntry } from '../outbox/outboxEntry';
import { purgeInspectionDrafts } from './inspectionDrafts';

/** True for a rejected command whose records all belong to a scope that the account has lost. */
function isRevokedChange(entry: OutboxEntry, grantedScopes: string[]): boolean {
  const writes = entry.rejection ? getEntryWrites(entry) : [];
  return writes.length > 0 && writes.every(({ record }) => !canReadRecord(grantedScopes, record));
}

/** A rejected entry holds copies of the garage's records, and can never be applied again. */
async function discardRevokedChanges(account: Account, grantedScopes: string[]): Promise<void> {
  const { outbox, files } = account;

  for (const entry of outbox.queue
    .getEntries()
    .filter(candidate => isRevokedChange(candidate, grantedScopes))) {
    const recordIds = getEntryWrites(entry).map(({ record }) => record.id);
    const uploads = files.uploads
      .getEntries()
      .filter(({ parent }) => parent && recordIds.includes(parent.id));
    await Promise.all(uploads.map(({ id }) => files.discardUpload(id)));
    await discardChange(account, entry);
  }
}

/**
 * Removes a former mechanic's inspection drafts and rejected changes. Sync itself purges the cached
 * records and files of a revoked scope.
 */
export function watchStaffAccess(account: Account): void {
  const { sync, outbox, device } = account;

  function runPurge(purge: typeof discardRevokedChanges) {
    const { scopes } = sync.state.values.getValue();
    // scopes is empty until the profile has been downloaded.
    if (scopes.length > 0) {
      purge(account, scopes).catch(device.reportError);
    }
  }

  let previousScopes = sync.state.values.getValue().scopes;
  sync.state.values.subscribe(({ scopes }) => {
    if (scopes !== previousScopes) {
      previousScopes = scopes;
      runPurge(purgeInspectionDrafts);
      runPurge(discardRevokedChanges);
    }
  });
  // The rejection can arrive after the new profile.
  outbox.queue.entries.subscribe(() => runPurge(discardRevokedChanges));
}

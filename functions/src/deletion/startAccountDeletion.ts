import { createRecordReader } from '../../../domain/records/RecordReader';
import { deleteRecord } from '../../../domain/records/recordWrites';
import { getOwnedBusinessIds } from '../../../domain/records/scopes';
import { getDatabase } from '../database/getDatabase';
import { runRecordTransaction } from '../database/runRecordTransaction';
import type { DeletedAccount } from './DeletionStep';

export interface AccountDeletion extends DeletedAccount {
  requestedAt: number;
  /** The query in progress, and the last record id that it handled. */
  progress: { queryName: string; lastRecordId: string } | null;
}

export function getDeletionReference(uid: string) {
  return getDatabase().collection('accountDeletions').doc(uid);
}

/**
 * Ends the account's access, takes its businesses off the directory, and records the remaining work.
 * The profile's tombstone has no scopes, so neither a live token nor a second phone can write again.
 */
export function startAccountDeletion(uid: string): Promise<void> {
  return runRecordTransaction(async transaction => {
    const reader = createRecordReader(transaction);
    const profile = await reader.findRecord('profiles', uid);
    if (!profile) {
      return;
    }
    const businesses = await reader.findRecords('businesses', { ownerId: uid });
    const entries = await Promise.all(
      businesses
        .filter(({ isClosed }) => !isClosed)
        .map(({ id }) => reader.getRecord('directoryEntries', id)),
    );
    const staffRecords = await Promise.all(
      profile.staffIds.map(id => transaction.loadRecord('staffMembers', id)),
    );

    transaction.stageWrites([
      deleteRecord('profiles', profile),
      ...entries.map(entry => deleteRecord('directoryEntries', entry)),
    ]);
    transaction.firestoreTransaction.set(getDeletionReference(uid), {
      uid,
      ownedBusinessIds: businesses.map(({ id }) => id),
      staffIds: profile.staffIds,
      // A closed garage's staff record is a tombstone, in which only the scopes still name the garage.
      employerIds: staffRecords.flatMap(record => getOwnedBusinessIds(record?.readScopes ?? [])),
      requestedAt: Date.now(),
      progress: null,
    } satisfies AccountDeletion);
  });
}

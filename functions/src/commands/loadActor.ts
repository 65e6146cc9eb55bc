import type { Profile } from '../../../domain/account/profile';
import { CommandError } from '../../../domain/commands/CommandError';
import { isLiveRecord } from '../../../domain/records/parseRecord';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { canReadRecord, getUserScope } from '../../../domain/records/scopes';
import { RecordTransaction } from '../database/RecordTransaction';

/** A token outlives its account by up to an hour, so the profile must still hold the user scope. */
export async function loadActor(transaction: RecordTransaction, uid: string): Promise<Profile> {
  const profile = await transaction.loadRecord('profiles', uid);
  if (!isLiveRecord(profile) || !profile.grantedScopes.includes(getUserScope(uid))) {
    throw new CommandError('permission_denied', { requiredScope: getUserScope(uid) });
  }
  return profile;
}

export function filterReadableWrites(actor: Profile, writes: Iterable<RecordWrite>): RecordWrite[] {
  return [...writes].filter(write => canReadRecord(actor.grantedScopes, write.record));
}

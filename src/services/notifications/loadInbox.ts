import { LIMITS } from '../../../domain/limits';
import type { RecordOf } from '../../../domain/registry/collections';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

/** Returns the latest LIMITS.inboxSize notifications, newest first. */
export async function loadInbox(database: LocalDatabase): Promise<RecordOf<'notifications'>[]> {
  const { items } = await database.queryPage('notifications', {
    minCount: LIMITS.inboxSize,
    order: 'descending',
  });
  return sortDescending(items, ({ createdAt }) => createdAt).slice(0, LIMITS.inboxSize);
}

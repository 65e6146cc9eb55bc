import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName, RecordOf } from '../../../domain/registry/collections';
import type { ServerContext } from '../commands/ServerContext';

export interface RecordChange<Name extends CollectionName> {
  /** null when the transaction creates the record. */
  before: RecordOf<Name> | null;
  after: RecordOf<Name>;
}

/**
 * A server-only step that follows every create or update in a collection, in the same transaction.
 * It returns further writes, or throws a CommandError to reject the whole command.
 */
export interface Effect<Name extends CollectionName = CollectionName> {
  collection: Name;
  handleChange(change: RecordChange<Name>, context: ServerContext): Promise<RecordWrite[]>;
}

export function defineEffect<Name extends CollectionName>(
  collection: Name,
  handleChange: Effect<Name>['handleChange'],
): Effect<Name> {
  return { collection, handleChange };
}

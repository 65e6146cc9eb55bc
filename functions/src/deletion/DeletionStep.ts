import type { Filter } from 'firebase-admin/firestore';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName, RecordOf } from '../../../domain/registry/collections';
import type { ServerContext } from '../commands/ServerContext';

/** What remains of an account while its data is being removed. It holds ids only. */
export interface DeletedAccount {
  uid: string;
  ownedBusinessIds: string[];
  /** Its staff records and their garages, past and present. */
  staffIds: string[];
  employerIds: string[];
}

/** One pass over a collection. It can run again after an interruption, so it must be idempotent. */
export interface DeletionStep<Name extends CollectionName = CollectionName> {
  /** Each filter is one query. */
  getFilters(account: DeletedAccount): Filter[];
  handleRecord(
    record: RecordOf<Name>,
    context: ServerContext,
  ): RecordWrite[] | Promise<RecordWrite[]>;
  /** Effects then tell the other party and return stock. Such steps run first, while every record exists. */
  closesOpenWork?: boolean;
}

export type DeletionPolicies<Names extends CollectionName> = {
  [Name in Names]: DeletionStep<Name>[];
};

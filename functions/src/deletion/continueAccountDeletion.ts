import { FieldPath, type Filter } from 'firebase-admin/firestore';
import { ANONYMIZED_TEXT } from '../../../domain/account/anonymization';
import { PRIVACY_NOTICE_VERSION, type Profile } from '../../../domain/account/profile';
import { createRecord } from '../../../domain/records/recordWrites';
import { getOwnerScope, getUserScope } from '../../../domain/records/scopes';
import type { CollectionName } from '../../../domain/registry/collections';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import { createServerContext } from '../commands/ServerContext';
import { getDatabase } from '../database/getDatabase';
import { runRecordTransaction } from '../database/runRecordTransaction';
import { applyEffects } from '../effects/applyEffects';
import { deleteStoredFile } from '../files/deleteStoredFile';
import { deleteAuthUser } from './deleteAuthUser';
import { DELETION_POLICIES } from './deletionPolicies';
import type { DeletedAccount, DeletionStep } from './DeletionStep';
import { getDeletionReference, type AccountDeletion } from './startAccountDeletion';

const ID_PAGE_SIZE = 2000;
const TRANSACTION_RECORD_COUNT = 50;

interface DeletionQuery {
  name: string;
  collection: CollectionName;
  filter: Filter;
  step: DeletionStep;
}

function listDeletionQueries(account: DeletedAccount): DeletionQuery[] {
  const policies = Object.entries(DELETION_POLICIES) as [CollectionName, DeletionStep[]][];
  const queries = policies.flatMap(([collection, steps]) =>
    steps.flatMap((step, stepIndex) =>
      step.getFilters(account).map((filter, filterIndex) => ({
        name: `${collection}/${stepIndex}/${filterIndex}`,
        collection,
        filter,
        step,
      })),
    ),
  );
  return [
    ...queries.filter(({ step }) => step.closesOpenWork),
    ...queries.filter(({ step }) => !step.closesOpenWork),
  ];
}

/** Holds the account's former scopes, so that effects notify the other parties only. */
function createAnonymousActor({ uid, ownedBusinessIds, staffIds }: DeletedAccount): Profile {
  return createRecord('profiles', {
    id: uid,
    authId: uid,
    name: ANONYMIZED_TEXT,
    phone: '',
    roles: [],
    language: 'en',
    acceptedPrivacyVersion: PRIVACY_NOTICE_VERSION,
    readScopes: [],
    grantedScopes: [getUserScope(uid), ...ownedBusinessIds.map(getOwnerScope)],
    staffIds,
    biometricOn: false,
    publicKey: null,
    createdAt: 0,
  }).record;
}

/** Yields the query's record ids after lastRecordId, one transaction's worth at a time. */
async function* iterateIdBatches({ collection, filter }: DeletionQuery, lastRecordId?: string) {
  const firstPage = getDatabase()
    .collection(collection)
    .where(filter)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(ID_PAGE_SIZE);
  let cursorId = lastRecordId;
  do {
    const { docs } = await (cursorId ? firstPage.startAfter(cursorId) : firstPage).get();
    const ids = docs.map(({ id }) => id);
    yield* splitIntoBatches(ids, TRANSACTION_RECORD_COUNT);
    cursorId = ids[ID_PAGE_SIZE - 1];
  } while (cursorId);
}

async function processRecords(
  account: DeletedAccount,
  { name, collection, step }: DeletionQuery,
  ids: string[],
): Promise<void> {
  await runRecordTransaction(async transaction => {
    const context = createServerContext(transaction, {
      actor: createAnonymousActor(account),
      commandId: `deletion_${account.uid}`,
      occurredAt: Date.now(),
    });
    await Promise.all(ids.map(id => transaction.loadRecord(collection, id)));
    for (const id of ids) {
      const record = await context.findRecord(collection, id);
      transaction.stageWrites(record ? await step.handleRecord(record, context) : []);
    }
    if (step.closesOpenWork) {
      await applyEffects(transaction, context);
    }
    transaction.firestoreTransaction.update(getDeletionReference(account.uid), {
      progress: { queryName: name, lastRecordId: ids.at(-1) },
    });
  });
}

async function deleteByIdPrefix(collection: string, idPrefix: string): Promise<void> {
  const { docs } = await getDatabase()
    .collection(collection)
    .orderBy(FieldPath.documentId())
    .startAt(idPrefix)
    .endAt(`${idPrefix}\uf8ff`)
    .select()
    .get();
  const writer = getDatabase().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/** These documents are never synced, so they need no tombstone. */
async function deleteUnsyncedDocuments(uid: string): Promise<void> {
  const database = getDatabase();
  for (const file of (await database.collection('files').where('ownerId', '==', uid).get()).docs) {
    await deleteStoredFile(file);
  }
  await database.collection('driverPositions').doc(uid).delete();
  await deleteByIdPrefix('commandReceipts', `${uid}_`);
  await deleteByIdPrefix('guessCounters', `${uid}_`);
}

/** Resumes the account's deletion where it stopped. shouldStop is asked before each transaction. */
export async function continueAccountDeletion(
  uid: string,
  shouldStop: () => boolean,
): Promise<void> {
  const deletion = (await getDeletionReference(uid).get()).data() as AccountDeletion | undefined;
  if (!deletion) {
    return;
  }

  const { progress } = deletion;
  const queries = listDeletionQueries(deletion);
  const firstQueryIndex = Math.max(
    0,
    queries.findIndex(({ name }) => name === progress?.queryName),
  );
  for (const query of queries.slice(firstQueryIndex)) {
    const lastRecordId = query.name === progress?.queryName ? progress.lastRecordId : undefined;
    for await (const ids of iterateIdBatches(query, lastRecordId)) {
      if (shouldStop()) {
        return;
      }
      await processRecords(deletion, query, ids);
    }
  }
  await deleteUnsyncedDocuments(uid);
  await deleteAuthUser(uid);
  await getDeletionReference(uid).delete();
}

import { collection, getDocs, query, type QueryConstraint } from 'firebase/firestore/lite';
import { isLiveRecord, parseRecord } from '../../../domain/records/parseRecord';
import type { CollectionName, RecordOf } from '../../../domain/registry/collections';
import { decodeDocument } from './decodeDocument';
import { ServerConnection } from './ServerConnection';

/** Queries a public collection once. Synced collections are read from LocalDatabase instead. */
export async function fetchRecords<Name extends CollectionName>(
  connection: ServerConnection,
  collectionName: Name,
  constraints: QueryConstraint[],
): Promise<RecordOf<Name>[]> {
  const reference = collection(connection.firebase.liteFirestore, collectionName);
  const snapshot = await connection.sendRequest(() => getDocs(query(reference, ...constraints)));

  return snapshot.docs
    .map(document =>
      parseRecord(collectionName, decodeDocument(collectionName, document.data()).record),
    )
    .filter(isLiveRecord<RecordOf<Name>>);
}

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getDatabase } from '../database/getDatabase';

/** Deletes a files document and its chunks. The document goes last, so a retry still finds it. */
export async function deleteStoredFile(file: DocumentSnapshot): Promise<void> {
  await getDatabase().recursiveDelete(file.ref.collection('chunks'));
  await file.ref.delete();
}

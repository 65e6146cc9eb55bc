import { onDocumentUpdated } from 'firebase-functions/firestore';
import { idSchema } from '../../../domain/records/fieldSchemas';
import type { CollectionName } from '../../../domain/registry/collections';
import { getDatabase } from '../database/getDatabase';
import { FUNCTIONS_REGION } from '../region';
import { deleteStoredFile } from './deleteStoredFile';

/** The owner writes these records directly, so a trigger deletes the file that an edit replaces. */
function defineFileCleanup(collection: CollectionName, fileField: string) {
  return onDocumentUpdated(
    { region: FUNCTIONS_REGION, document: `${collection}/{id}`, retry: true },
    async ({ data, params }) => {
      const previousFileId = idSchema.safeParse(data?.before.get(fileField)).data;
      if (!previousFileId || previousFileId === data?.after.get(fileField)) {
        return;
      }
      const file = await getDatabase().collection('files').doc(previousFileId).get();
      if (file.get('parentCollection') === collection && file.get('parentId') === params.id) {
        await deleteStoredFile(file);
      }
    },
  );
}

export const deleteReplacedDocumentFile = defineFileCleanup('documents', 'fileId');
export const deleteReplacedVehiclePhoto = defineFileCleanup('vehicles', 'photoId');

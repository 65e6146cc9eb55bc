import '../support/connectAdminSdk';
import { getDatabase } from '../../functions/src/database/getDatabase';
import {
  deleteReplacedDocumentFile,
  deleteReplacedVehiclePhoto,
} from '../../functions/src/files/fileTriggers';
import { createId } from '../../src/utils/createId';
import { fetchServerRecord } from '../support/serverRecords';

async function seedFile(parentCollection, parentId) {
  const reference = getDatabase().collection('files').doc();
  await reference.set({ parentCollection, parentId, chunkCount: 1 });
  await reference.collection('chunks').doc('0').set({ data: 'AAAA' });
  return reference.id;
}

/** Runs the trigger on an update that applies changes to a record listing fileId. */
function runTrigger({ trigger, fileField }, { id, fileId, changes }) {
  const before = new Map([[fileField, fileId]]);
  const after = new Map([...before, ...Object.entries(changes)]);
  return trigger.run({ data: { before, after }, params: { id } });
}

describe.each([
  { trigger: deleteReplacedDocumentFile, collection: 'documents', fileField: 'fileId' },
  { trigger: deleteReplacedVehiclePhoto, collection: 'vehicles', fileField: 'photoId' },
])('the trigger of $collection', subject => {
  const { trigger, collection, fileField } = subject;

  it('observes its collection, with retries', () => {
    expect(trigger.__endpoint.eventTrigger).toMatchObject({
      eventFilterPathPatterns: { document: `${collection}/{id}` },
      retry: true,
    });
  });

  it('deletes a replaced file and its chunks', async () => {
    const id = createId();
    const fileId = await seedFile(collection, id);

    await runTrigger(subject, { id, fileId, changes: { [fileField]: 'replacement' } });

    expect(await fetchServerRecord('files', fileId)).toBeUndefined();
    expect(await fetchServerRecord(`files/${fileId}/chunks`, '0')).toBeUndefined();
  });

  it('keeps the file when another field changes', async () => {
    const id = createId();
    const fileId = await seedFile(collection, id);

    await runTrigger(subject, { id, fileId, changes: { version: 2 } });

    expect(await fetchServerRecord('files', fileId)).toBeDefined();
  });

  it("keeps another record's file", async () => {
    const fileId = await seedFile(collection, 'otherRecord');

    await runTrigger(subject, { id: createId(), fileId, changes: { [fileField]: null } });

    expect(await fetchServerRecord('files', fileId)).toBeDefined();
  });
});

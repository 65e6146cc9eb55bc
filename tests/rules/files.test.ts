import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { createRulesActor, seedServerRecord } from '../support/rulesActors';
import { updateServerRecord } from '../support/serverRecords';

let uploader;
let reader;
let jobId;
let fileId;

const writeFile = (actor, id, overrides = {}) =>
  setDoc(doc(actor.firestore, 'files', id), {
    ownerId: actor.uid,
    parentCollection: 'jobs',
    parentId: jobId,
    chunkCount: 2,
    ...overrides,
  });
const writeChunk = (actor, chunkIndex, data = 'AAAA') =>
  setDoc(doc(actor.firestore, `files/${fileId}/chunks/${chunkIndex}`), { data });
const readChunk = actor => getDoc(doc(actor.firestore, `files/${fileId}/chunks/0`));

beforeEach(async () => {
  uploader = await createRulesActor();
  reader = await createRulesActor();
  jobId = await seedServerRecord('jobs', { readScopes: [uploader.userScope, reader.userScope] });
  fileId = `${uploader.uid}_photo.jpg`;
  await writeFile(uploader, fileId);
  await writeChunk(uploader, 0);
});

it('lets a reader of the parent record read a chunk', async () => {
  await assertSucceeds(readChunk(reader));
});

it('denies a chunk to anyone else', async () => {
  await assertFails(readChunk(await createRulesActor()));
});

it('denies a chunk once the parent record is deleted', async () => {
  await updateServerRecord('jobs', jobId, { isDeleted: true });

  await assertFails(readChunk(reader));
});

it('lets only the uploader write a chunk', async () => {
  await assertFails(writeChunk(reader, 1));
});

it('accepts a replayed chunk', async () => {
  await assertSucceeds(writeChunk(uploader, 0));
});

it.each([
  ['changed content', 0, 'BBBB'],
  ['an index past chunkCount', 2, 'AAAA'],
  ['more than 256 KiB', 1, 'A'.repeat(262_145)],
])('rejects a chunk with %s', async (_description, chunkIndex, data) => {
  await assertFails(writeChunk(uploader, chunkIndex, data));
});

it("denies creating a file under another user's id", async () => {
  await assertFails(writeFile(reader, `${uploader.uid}_second.jpg`));
});

it('denies attaching a file to an unreadable record', async () => {
  const outsider = await createRulesActor();

  await assertFails(writeFile(outsider, `${outsider.uid}_photo.jpg`));
});

it('denies a file over 10 MB', async () => {
  await assertFails(writeFile(uploader, `${uploader.uid}_large.pdf`, { chunkCount: 55 }));
});

import { randomBytes } from 'node:crypto';
import { createVehicleFields } from '../../../dev/client/factories';
import { waitUntil } from '../../../dev/client/waitUntil';
import { LIMITS } from '../../../domain/limits';
import { createLocalAccount } from '../../../tests/support/createLocalAccount';
import { CUSTOMER } from '../../../tests/support/jobFixtures';
import { TimeoutError } from '../../utils/withTimeout';
import { FileUploader } from './FileUploader';

const FILE_DATA = randomBytes(500_000).toString('base64');
const PHOTO = {
  uri: `data:image/jpeg;base64,${FILE_DATA}`,
  name: null,
  mimeType: 'image/jpeg',
  sizeBytes: null,
};

/** Returns a chunk handler that fails on its first call for chunk 1, and the indexes it was called with. */
function createInterruptedHandler() {
  const chunkIndexes = [];
  async function handleChunk(_fileId, chunkIndex) {
    chunkIndexes.push(chunkIndex);
    if (chunkIndexes.length === 2) {
      throw new TimeoutError(1);
    }
    return FILE_DATA.slice(
      chunkIndex * LIMITS.fileChunkLength,
      (chunkIndex + 1) * LIMITS.fileChunkLength,
    );
  }
  return { chunkIndexes, handleChunk };
}

async function createUploader(sendChunk) {
  const { files, outbox, database, device } = await createLocalAccount(CUSTOMER);
  await outbox.saveRecord(
    'vehicles',
    createVehicleFields({ photoId: await files.importFile(PHOTO) }),
  );
  await waitUntil(() => files.uploads.getEntries()[0].parent);
  const uploader = new FileUploader({
    files,
    cache: database.cache,
    device,
    transport: { sendFileRecord: async () => undefined, sendChunk },
  });
  return {
    uploader,
    device,
    confirmParent: () => database.cache.mergeRecords([outbox.queue.getEntries()[0].write]),
  };
}

it('uploads nothing before the parent record is confirmed', async () => {
  const { uploader } = await createUploader(jest.fn());

  expect(await uploader.uploadNextFile()).toBe('idle');
});

it('resumes an upload at the chunk that failed', async () => {
  const { chunkIndexes, handleChunk } = createInterruptedHandler();
  const { uploader, confirmParent } = await createUploader(handleChunk);
  await confirmParent();

  await uploader.uploadNextFile();
  await uploader.uploadNextFile();

  expect(chunkIndexes).toEqual([0, 1, 1, 2]);
});

it('resumes an upload after the process is killed half-way', async () => {
  const chunks = [];
  const storeChunk = async (_fileId, _chunkIndex, data) => chunks.push(data);
  const sendChunk = jest.fn(() => new Promise(() => undefined)).mockImplementationOnce(storeChunk);
  const { uploader, device, confirmParent } = await createUploader(sendChunk);
  await confirmParent();
  uploader.uploadNextFile();
  await waitUntil(() => sendChunk.mock.calls.length === 2);

  const { files, database } = await createLocalAccount(CUSTOMER, device);
  const transport = { sendFileRecord: async () => undefined, sendChunk: storeChunk };
  await new FileUploader({ files, cache: database.cache, device, transport }).uploadNextFile();

  expect(chunks.join('')).toBe(FILE_DATA);
});

it('resumes a download at the chunk that failed', async () => {
  const { chunkIndexes, handleChunk } = createInterruptedHandler();
  const { files } = await createLocalAccount(CUSTOMER, undefined, {
    files: { fetchChunkCount: async () => 3, fetchChunk: handleChunk },
  });

  await files.fetchFile('photo.jpg').catch(() => files.fetchFile('photo.jpg'));

  expect(chunkIndexes).toEqual([0, 1, 1, 2]);
});

it.each([
  ['a reported size over 10 MB', { sizeBytes: 11_000_000 }, 'file_too_large'],
  [
    'an unreported size over 10 MB',
    { uri: `data:image/jpeg;base64,${'A'.repeat(15_000_000)}` },
    'file_too_large',
  ],
  ['another type', { mimeType: 'application/zip' }, 'file_type_unsupported'],
])('rejects a file with %s', async (_description, overrides, code) => {
  const { files } = await createLocalAccount(CUSTOMER);

  await expect(files.importFile({ ...PHOTO, ...overrides })).rejects.toMatchObject({ code });
});

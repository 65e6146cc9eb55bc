import { randomBytes } from 'node:crypto';
import { decryptPhoto, encryptPhoto } from './photoCipher';
import { createSymmetricKey } from './textCipher';

const ENCRYPTED_CHUNK_LENGTH = 16_432;
const key = createSymmetricKey();

it.each([1, 12_288, 12_289, 40_000])('restores a photo of %i bytes', async sizeBytes => {
  const data = randomBytes(sizeBytes).toString('base64');

  expect(await decryptPhoto(await encryptPhoto(data, key), key)).toBe(data);
});

it.each([
  ['truncated', data => data.slice(0, ENCRYPTED_CHUNK_LENGTH)],
  ['reordered', data => data.slice(ENCRYPTED_CHUNK_LENGTH) + data.slice(0, ENCRYPTED_CHUNK_LENGTH)],
])('rejects %s chunks', async (_description, alterData) => {
  const encryptedData = await encryptPhoto(randomBytes(2 * 12_288).toString('base64'), key);

  expect(await decryptPhoto(alterData(encryptedData), key)).toBeNull();
});

import { Base64 } from 'js-base64';
import nacl from 'tweetnacl';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

// Both chunk sizes are multiples of 3 bytes, so each chunk is a whole run of base64 characters.
/** About 20 ms of work without a JIT. */
const PLAIN_CHUNK_BYTES = 12 * 1024;
const NONCE_PREFIX_BYTES = 20;
const ENCRYPTED_CHUNK_BYTES =
  NONCE_PREFIX_BYTES + nacl.secretbox.overheadLength + PLAIN_CHUNK_BYTES;

type ChunkTransform = (chunk: Uint8Array, chunkIndex: number, chunkCount: number) => Uint8Array;

/** The index and count are in the nonce, so a reordered or truncated file fails authentication. */
function buildNonce(prefix: Uint8Array, chunkIndex: number, chunkCount: number): Uint8Array {
  const nonce = new Uint8Array(nacl.secretbox.nonceLength);
  const view = new DataView(nonce.buffer);
  nonce.set(prefix);
  view.setUint16(NONCE_PREFIX_BYTES, chunkIndex);
  view.setUint16(NONCE_PREFIX_BYTES + 2, chunkCount);
  return nonce;
}

async function transformChunks(
  data: string,
  chunkBytes: number,
  transform: ChunkTransform,
): Promise<string> {
  const chunkLength = (chunkBytes / 3) * 4;
  const chunkCount = Math.ceil(data.length / chunkLength);
  const results: string[] = [];

  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const offset = chunkIndex * chunkLength;
    const chunk = Base64.toUint8Array(data.slice(offset, offset + chunkLength));
    results.push(Base64.fromUint8Array(transform(chunk, chunkIndex, chunkCount)));
    await yieldToEventLoop();
  }
  return results.join('');
}

/** data and the result are base64. */
export function encryptPhoto(data: string, key: Uint8Array): Promise<string> {
  return transformChunks(data, PLAIN_CHUNK_BYTES, (chunk, chunkIndex, chunkCount) => {
    const prefix = nacl.randomBytes(NONCE_PREFIX_BYTES);
    const box = nacl.secretbox(chunk, buildNonce(prefix, chunkIndex, chunkCount), key);
    const result = new Uint8Array(prefix.length + box.length);
    result.set(prefix);
    result.set(box, prefix.length);
    return result;
  });
}

/** Resolves to null when data is malformed or fails authentication. */
export function decryptPhoto(data: string, key: Uint8Array): Promise<string | null> {
  return transformChunks(data, ENCRYPTED_CHUNK_BYTES, (chunk, chunkIndex, chunkCount) => {
    const nonce = buildNonce(chunk.subarray(0, NONCE_PREFIX_BYTES), chunkIndex, chunkCount);
    const result = nacl.secretbox.open(chunk.subarray(NONCE_PREFIX_BYTES), nonce, key);
    if (!result) {
      throw new Error(`chunkIndex ${chunkIndex} failed authentication`);
    }
    return result;
  }).catch(() => null);
}

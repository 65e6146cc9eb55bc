import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { z } from 'zod';
import type { FileTransport } from '../sync/transports';
import { ServerConnection } from './ServerConnection';

/** Long enough for one chunk on a 2G connection. */
const CHUNK_TIMEOUT_MS = 90_000;

export function createFileTransport(connection: ServerConnection): FileTransport {
  const { liteFirestore } = connection.firebase;
  const getFileReference = (fileId: string) => doc(liteFirestore, 'files', fileId);
  const getChunkReference = (fileId: string, chunkIndex: number) =>
    doc(liteFirestore, 'files', fileId, 'chunks', String(chunkIndex));

  return {
    sendFileRecord(fileId, fields) {
      const data = { ...fields, ownerId: connection.accountId };
      return connection.sendRequest(() => setDoc(getFileReference(fileId), data));
    },
    sendChunk(fileId, chunkIndex, data) {
      return connection.sendRequest(
        () => setDoc(getChunkReference(fileId, chunkIndex), { data }),
        CHUNK_TIMEOUT_MS,
      );
    },
    async fetchChunkCount(fileId) {
      const snapshot = await connection.sendRequest(() => getDoc(getFileReference(fileId)));
      return z.number().parse(snapshot.get('chunkCount'));
    },
    async fetchChunk(fileId, chunkIndex) {
      const snapshot = await connection.sendRequest(
        () => getDoc(getChunkReference(fileId, chunkIndex)),
        CHUNK_TIMEOUT_MS,
      );
      if (!snapshot.exists()) {
        throw new Error(`chunkIndex ${chunkIndex} of fileId ${fileId} is not uploaded yet`);
      }
      return z.string().parse(snapshot.get('data'));
    },
  };
}

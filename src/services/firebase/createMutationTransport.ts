import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore/lite';
import type { CommandErrorCode } from '../../../domain/commands/CommandError';
import type { CommandBatch, MutationResult } from '../../../domain/commands/protocol';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { isPermissionDenied } from '../../utils/errorCodes';
import type { MutationTransport } from '../sync/transports';
import { decodeDocument } from './decodeDocument';
import { ServerConnection } from './ServerConnection';

export function createMutationTransport(connection: ServerConnection): MutationTransport {
  async function fetchReadableDocument(reference: DocumentReference) {
    try {
      return (await connection.sendRequest(() => getDoc(reference))).data();
    } catch (error) {
      if (isPermissionDenied(error)) {
        return undefined;
      }
      throw error;
    }
  }

  /** The rules deny a replay, a stale version and an invalid write alike; the record tells which. */
  async function resolveDeniedWrite(
    mutationId: string,
    write: RecordWrite,
    reference: DocumentReference,
  ): Promise<MutationResult> {
    const data = await fetchReadableDocument(reference);
    const writes = data ? [decodeDocument(write.collection, data)] : [];
    if (data?.mutationId === mutationId || (data?.isDeleted && write.record.isDeleted)) {
      return { id: mutationId, rejection: null, writes };
    }

    let code: CommandErrorCode = 'permission_denied';
    if (data?.isDeleted) {
      code = 'record_deleted';
    } else if (data && data.version >= write.record.version) {
      code = 'version_conflict';
    }
    return { id: mutationId, rejection: { code, parameters: {} }, writes };
  }

  return {
    sendCommands(requests) {
      const batch: CommandBatch = { accountId: connection.accountId, requests };
      return connection.callFunction('executeCommands', batch);
    },

    async sendRecord(mutationId, write) {
      const reference = doc(connection.firebase.liteFirestore, write.collection, write.record.id);
      const data = {
        ...write.record,
        ownerId: connection.accountId,
        mutationId,
        updatedAt: serverTimestamp(),
      };
      // An edit keeps fields that a newer release added; a tombstone replaces the content.
      const options = write.record.isDeleted ? {} : { mergeFields: Object.keys(data) };
      try {
        await connection.sendRequest(() => setDoc(reference, data, options));
        return { id: mutationId, rejection: null, writes: [write] };
      } catch (error) {
        if (isPermissionDenied(error)) {
          return resolveDeniedWrite(mutationId, write, reference);
        }
        throw error;
      }
    },
  };
}

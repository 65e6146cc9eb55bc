import { doc, getDoc } from 'firebase/firestore/lite';
import type { CommandErrorCode } from '../../../domain/commands/CommandError';
import type { MutationResult } from '../../../domain/commands/protocol';
import type { Message } from '../../../domain/messaging/message';
import type { ReadReceipt } from '../../../domain/messaging/readReceipt';
import type { Thread } from '../../../domain/messaging/thread';
import { isLiveRecord } from '../../../domain/records/parseRecord';
import { updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { isPermissionDenied } from '../../utils/errorCodes';
import { RecordCache } from '../cache/RecordCache';
import { decodeDocument } from '../firebase/decodeDocument';
import { ServerConnection } from '../firebase/ServerConnection';
import type { MutationTransport } from '../sync/transports';
import { Keyring } from './Keyring';
import { reboxMessage } from './messageCipher';

interface AddressingOptions {
  connection: ServerConnection;
  cache: RecordCache;
  keyring: Keyring;
}

/** Addresses each message and receipt to the members that its thread has at the time of sending. */
export function withThreadAddressing(
  transport: MutationTransport,
  { connection, cache, keyring }: AddressingOptions,
): MutationTransport {
  /** Returns no write when the document is missing or not readable. */
  async function fetchWrites(collection: CollectionName, id: string): Promise<RecordWrite[]> {
    const reference = doc(connection.firebase.liteFirestore, collection, id);
    try {
      const data = (await connection.sendRequest(() => getDoc(reference))).data();
      return data ? [decodeDocument(collection, data)] : [];
    } catch (error) {
      if (isPermissionDenied(error)) {
        return [];
      }
      throw error;
    }
  }

  async function loadThread(threadId: string): Promise<Thread | null> {
    const [thread] = await cache.loadRecords('threads', [threadId]);
    return isLiveRecord(thread) && thread.memberIds.includes(keyring.accountId) ? thread : null;
  }

  async function refreshThread(threadId: string): Promise<Thread | null> {
    const writes = await fetchWrites('threads', threadId);
    const cachedThread = await loadThread(threadId);
    if (cachedThread && writes.length === 0) {
      // The phone was offline for the one version that announced this member's removal.
      const memberIds = cachedThread.memberIds.filter(uid => uid !== keyring.accountId);
      writes.push(updateRecord('threads', cachedThread, { memberIds }));
    }
    await cache.mergeRecords(writes);
    return loadThread(threadId);
  }

  /** Sends again when the rules deny a write that was addressed from a stale thread. */
  async function sendToThread(
    mutationId: string,
    threadId: string,
    send: (thread: Thread) => Promise<MutationResult>,
  ): Promise<MutationResult> {
    let thread = (await loadThread(threadId)) ?? (await refreshThread(threadId));
    while (thread) {
      const result = await send(thread);
      if (result.rejection?.code !== 'permission_denied') {
        return result;
      }
      const sentVersion = thread.version;
      thread = await refreshThread(threadId);
      if (thread?.version === sentVersion) {
        return result;
      }
    }
    return createRejectedResult(mutationId, 'thread_membership_required');
  }

  async function sendMessage(mutationId: string, message: Message): Promise<MutationResult> {
    const result = await sendToThread(mutationId, message.threadId, async thread => {
      const record = await reboxMessage(keyring, message, thread);
      return record
        ? transport.sendRecord(mutationId, { collection: 'messages', record })
        : createRejectedResult(mutationId, 'invalid_input');
    });
    // The server's updatedAt orders the thread, so the cache needs the stored copy.
    return result.rejection
      ? result
      : { ...result, writes: await fetchWrites('messages', message.id) };
  }

  /** A rejected receipt needs no decision from the user: the next one supersedes it. */
  async function sendReceipt(mutationId: string, receipt: ReadReceipt): Promise<MutationResult> {
    const result = await sendToThread(mutationId, receipt.threadId, thread =>
      transport.sendRecord(mutationId, {
        collection: 'readReceipts',
        record: { ...receipt, readScopes: thread.memberScopes },
      }),
    );
    return { ...result, rejection: null };
  }

  return {
    sendCommands: requests => transport.sendCommands(requests),

    async sendRecord(mutationId, write) {
      switch (write.collection) {
        case 'messages':
          // Recipients accept only a sender key that the thread lists.
          await keyring.publishNewKey();
          return sendMessage(mutationId, write.record as Message);
        case 'readReceipts':
          return sendReceipt(mutationId, write.record as ReadReceipt);
        default:
          return transport.sendRecord(mutationId, write);
      }
    },
  };
}

function createRejectedResult(id: string, code: CommandErrorCode): MutationResult {
  return { id, rejection: { code, parameters: {} }, writes: [] };
}

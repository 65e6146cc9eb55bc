import { Base64 } from 'js-base64';
import { CommandError } from '../../../domain/commands/CommandError';
import { LIMITS } from '../../../domain/limits';
import type { Message } from '../../../domain/messaging/message';
import { getReadReceiptId } from '../../../domain/messaging/readReceipt';
import type { Thread } from '../../../domain/messaging/thread';
import { getThreadId, type ThreadSubject } from '../../../domain/messaging/threadSubject';
import type { PickedFile } from '../../platform/files';
import { createId } from '../../utils/createId';
import { Mutex } from '../../utils/Mutex';
import { Account } from '../account/Account';
import { assertFileSize } from '../files/FileStore';
import {
  decryptMessage,
  encryptMessage,
  photoContentSchema,
  type DecryptedContent,
  type MessageContent,
  type PhotoContent,
} from './messageCipher';
import { decryptPhoto, encryptPhoto } from './photoCipher';
import { createSymmetricKey } from './textCipher';

type MessengerOptions = Pick<
  Account,
  'id' | 'device' | 'database' | 'outbox' | 'files' | 'sync' | 'keyring'
>;

/** Queues and reads one account's messages. Plain text exists only in memory. */
export class Messenger {
  /** The thread on screen, whose messages raise no notification. */
  visibleThreadId: string | null = null;
  private readonly mutex = new Mutex();
  private readonly contents = new WeakMap<Message, DecryptedContent>();
  private lastSentAt = 0;

  constructor(private readonly account: MessengerOptions) {}

  /** Blank text sends nothing. */
  async sendText(subject: ThreadSubject, input: string): Promise<void> {
    const text = input.trim();
    if (text.length > 2 * LIMITS.messageLength || [...text].length > LIMITS.messageLength) {
      throw new CommandError('message_too_long', { maximum: LIMITS.messageLength });
    }
    if (text) {
      await this.enqueueMessage(subject, { type: 'text', text });
    }
  }

  async sendPhoto(subject: ThreadSubject, photo: PickedFile): Promise<void> {
    const { fileSystem } = this.account.device;
    const mimeType = photoContentSchema.shape.mimeType.safeParse(photo.mimeType).data;
    if (!mimeType) {
      throw new CommandError('file_type_unsupported');
    }
    assertFileSize(photo.sizeBytes ?? 0);

    const fileKey = createSymmetricKey();
    const fileId = await this.account.files.addFile('bin', async path => {
      await fileSystem.importFile(photo.uri, path);
      const data = await fileSystem.readBase64(path).finally(() => fileSystem.removeFile(path));
      await fileSystem.writeBase64(path, await encryptPhoto(data, fileKey));
    });
    await this.enqueueMessage(subject, {
      type: 'photo',
      fileId,
      fileKey: Base64.fromUint8Array(fileKey),
      mimeType,
    });
  }

  async readMessage(message: Message, thread: Thread): Promise<DecryptedContent> {
    const content =
      this.contents.get(message) ?? (await decryptMessage(this.account.keyring, message, thread));
    // corrupt is not cached, because a message can arrive before its sender's new key.
    if (content.type !== 'corrupt') {
      this.contents.set(message, content);
    }
    return content;
  }

  /** Resolves to a data: URI, or to null for a corrupt file. Rejects when the download fails. */
  async fetchPhotoUri({ fileId, fileKey, mimeType }: PhotoContent): Promise<string | null> {
    const { device, files } = this.account;
    const encryptedData = await device.fileSystem.readBase64(await files.fetchFile(fileId));
    const data = await decryptPhoto(encryptedData, Base64.toUint8Array(fileKey));
    return data ? `data:${mimeType};base64,${data}` : null;
  }

  /** Advances the account's receipt to the message whose updatedAt is given. It never moves back. */
  saveReceipt(threadId: string, status: 'delivered' | 'read', updatedAt: number): Promise<void> {
    const { database, outbox } = this.account;
    const id = getReadReceiptId(threadId, this.account.id);

    return this.mutex.runExclusive(async () => {
      const { deliveredUntil = 0, readUntil = 0 } =
        (await database.findRecord('readReceipts', id)) ?? {};
      if (updatedAt > (status === 'read' ? readUntil : deliveredUntil)) {
        await outbox.saveRecord('readReceipts', {
          id,
          threadId,
          deliveredUntil: Math.max(deliveredUntil, updatedAt),
          readUntil: status === 'read' ? updatedAt : readUntil,
        });
      }
    });
  }

  private enqueueMessage(subject: ThreadSubject, content: MessageContent): Promise<void> {
    const { database, keyring, outbox, sync } = this.account;
    const ids = { id: createId(), threadId: getThreadId(subject, this.account.id) };

    return this.mutex.runExclusive(async () => {
      const encryptedFields = await encryptMessage(keyring, ids, content);
      if (!(await database.findRecord('threads', ids.threadId))) {
        await outbox.submitCommand('openThread', { subject });
      }
      this.lastSentAt = Math.max(Math.round(sync.estimateServerTime()), this.lastSentAt + 1);
      await outbox.saveRecord('messages', {
        ...ids,
        ...encryptedFields,
        threadVersion: 0,
        fileId: content.type === 'photo' ? content.fileId : null,
        sentAt: this.lastSentAt,
      });
    });
  }
}

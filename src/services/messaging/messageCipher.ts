import { Base64 } from 'js-base64';
import { z } from 'zod';
import type { Message } from '../../../domain/messaging/message';
import {
  findThreadMember,
  getCurrentMembers,
  getMemberKey,
  publicKeySchema,
  type Thread,
} from '../../../domain/messaging/thread';
import { idSchema } from '../../../domain/records/fieldSchemas';
import { parseJson } from '../../utils/parseJson';
import { Keyring } from './Keyring';
import { createSymmetricKey, decryptText, encryptText, hashText } from './textCipher';

export const photoContentSchema = z.object({
  type: z.literal('photo'),
  fileId: idSchema,
  fileKey: z.base64(),
  mimeType: z.string().regex(/^image\/(jpe?g|png|webp)$/),
});
export type PhotoContent = z.infer<typeof photoContentSchema>;

const contentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  photoContentSchema,
]);
export type MessageContent = z.infer<typeof contentSchema>;

/** keyMissing: the message was encrypted for a key that this phone does not hold. */
export type DecryptedContent = MessageContent | { type: 'keyMissing' } | { type: 'corrupt' };

/** The plain text of a box. It binds the message key to one sender, thread, id and ciphertext. */
const envelopeSchema = z.object({
  messageKey: z.base64(),
  threadId: z.string(),
  messageId: z.string(),
  senderId: z.string(),
  hash: z.string(),
});
type Envelope = z.infer<typeof envelopeSchema>;

function hashCiphertext({ nonce, ciphertext }: Pick<Message, 'nonce' | 'ciphertext'>): string {
  return Base64.fromUint8Array(hashText(`${nonce}.${ciphertext}`));
}

async function createBox(keyring: Keyring, envelope: Envelope, recipientKey: string) {
  const sharedKey = await keyring.getSharedKey(recipientKey);
  return { recipientKey, ...encryptText(JSON.stringify(envelope), sharedKey) };
}

/** Returns null unless the account's box opens and names this exact message. */
async function openBox(
  keyring: Keyring,
  message: Message,
  peerKey: string,
): Promise<Envelope | null> {
  const box = message.boxes[keyring.accountId];
  if (!box || !publicKeySchema.safeParse(peerKey).success) {
    return null;
  }
  const envelope = parseJson(decryptText(box, await keyring.getSharedKey(peerKey)), envelopeSchema);
  const isAuthentic =
    envelope?.threadId === message.threadId &&
    envelope.messageId === message.id &&
    envelope.senderId === message.ownerId &&
    envelope.hash === hashCiphertext(message);
  return isAuthentic ? envelope : null;
}

/** The result has the sender's box alone. reboxMessage adds the others when it is sent. */
export async function encryptMessage(
  keyring: Keyring,
  { id, threadId }: Pick<Message, 'id' | 'threadId'>,
  content: MessageContent,
): Promise<Pick<Message, 'senderKey' | 'nonce' | 'ciphertext' | 'boxes'>> {
  const senderKey = await keyring.getPublicKey();
  const messageKey = createSymmetricKey();
  const body = encryptText(JSON.stringify(content), messageKey);
  const envelope = {
    messageKey: Base64.fromUint8Array(messageKey),
    threadId,
    messageId: id,
    senderId: keyring.accountId,
    hash: hashCiphertext(body),
  };
  return {
    ...body,
    senderKey,
    boxes: { [keyring.accountId]: await createBox(keyring, envelope, senderKey) },
  };
}

/** Opens the sender's box, and boxes it for each current member. Returns null if it does not open. */
export async function reboxMessage(
  keyring: Keyring,
  message: Message,
  thread: Thread,
): Promise<Message | null> {
  const envelope = await openBox(keyring, message, message.senderKey);
  if (!envelope) {
    return null;
  }
  const boxes: Message['boxes'] = {};
  for (const member of getCurrentMembers(thread)) {
    const recipientKey = getMemberKey(member);
    if (recipientKey) {
      boxes[member.id] = await createBox(keyring, envelope, recipientKey);
    }
  }
  return { ...message, boxes, threadVersion: thread.version, readScopes: thread.memberScopes };
}

function isMemberKey(thread: Thread, uid: string, publicKey: string): boolean {
  return findThreadMember(thread, uid)?.keys.some(key => key.publicKey === publicKey) ?? false;
}

/** Rejects only when the keychain cannot be read. */
export async function decryptMessage(
  keyring: Keyring,
  message: Message,
  thread: Thread,
): Promise<DecryptedContent> {
  const { accountId } = keyring;
  const publicKey = await keyring.getPublicKey();
  const box = message.boxes[accountId];
  if (!box) {
    const firstKey = findThreadMember(thread, accountId)?.keys[0];
    return { type: firstKey && firstKey.addedAt < message.updatedAt ? 'corrupt' : 'keyMissing' };
  }

  const isFromThisPhone = message.ownerId === accountId && message.senderKey === publicKey;
  if (!isFromThisPhone && box.recipientKey !== publicKey) {
    return { type: 'keyMissing' };
  }
  if (!isFromThisPhone && !isMemberKey(thread, message.ownerId, message.senderKey)) {
    return { type: 'corrupt' };
  }

  const envelope = await openBox(
    keyring,
    message,
    isFromThisPhone ? box.recipientKey : message.senderKey,
  );
  const text = envelope && decryptText(message, Base64.toUint8Array(envelope.messageKey));
  return parseJson(text, contentSchema) ?? { type: 'corrupt' };
}

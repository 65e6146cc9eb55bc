import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore/lite';
import { createId } from '../../src/utils/createId';
import { createRulesActor, seedServerRecord, writePersonalRecord } from '../support/rulesActors';

let sender, recipient, outsider, threadId, readScopes;

beforeAll(async () => {
  [sender, recipient, outsider] = await Promise.all([1, 2, 3].map(() => createRulesActor()));
  readScopes = [sender.userScope, recipient.userScope];
  threadId = await seedServerRecord('threads', {
    version: 2,
    readScopes,
    memberScopes: readScopes,
    memberIds: [sender.uid, recipient.uid],
  });
});

function writeMessage(actor, overrides = {}) {
  return writePersonalRecord(actor, 'messages', {
    id: createId(),
    threadId,
    threadVersion: 2,
    readScopes,
    senderKey: 'key',
    nonce: 'nonce',
    ciphertext: 'ciphertext',
    boxes: {},
    fileId: null,
    sentAt: 1,
    ...overrides,
  });
}

function writeReceipt(actor, memberId) {
  return writePersonalRecord(actor, 'readReceipts', {
    id: `${threadId}_${memberId}`,
    threadId,
    readScopes,
    deliveredUntil: 1,
    readUntil: 1,
  });
}

describe('a message', () => {
  it('is readable by a member, and not by an outsider', async () => {
    const id = createId();
    await writeMessage(sender, { id });

    await assertSucceeds(getDoc(doc(recipient.firestore, 'messages', id)));
    await assertFails(getDoc(doc(outsider.firestore, 'messages', id)));
  });

  it('is denied to a non-member', () => assertFails(writeMessage(outsider)));

  it('cannot name another sender', () =>
    assertFails(writeMessage(sender, { ownerId: recipient.uid })));

  it('cannot be addressed to an outsider', () =>
    assertFails(writeMessage(sender, { readScopes: [...readScopes, outsider.userScope] })));

  it('cannot be boxed for a stale thread version', () =>
    assertFails(writeMessage(sender, { threadVersion: 1 })));

  it('cannot have an unknown field', () => assertFails(writeMessage(sender, { text: 'Muraho' })));

  it('cannot be changed by its sender or its recipient', async () => {
    const id = createId();
    await writeMessage(sender, { id });

    await assertFails(writeMessage(sender, { id, version: 2 }));
    await assertFails(writeMessage(recipient, { id, version: 2 }));
  });
});

describe('a read receipt', () => {
  it('is written by its own member', () => assertSucceeds(writeReceipt(recipient, recipient.uid)));

  it('cannot be written for another member', () =>
    assertFails(writeReceipt(recipient, sender.uid)));

  it('is denied to a non-member', () => assertFails(writeReceipt(outsider, outsider.uid)));
});

it('denies a member a change to the thread’s members', () =>
  assertFails(
    writePersonalRecord(sender, 'threads', {
      id: threadId,
      version: 3,
      memberIds: [sender.uid, outsider.uid],
    }),
  ));

import { waitUntil } from '../../dev/client/waitUntil';
import { getThreadId } from '../../domain/messaging/threadSubject';
import { loadThreadPage } from '../../src/services/messaging/loadThreadPage';
import { createTestRepair } from './testClients';

/** Returns a requested job whose customer and garage owner have published their keys. */
export async function createTestChat() {
  const repair = await createTestRepair('requested');
  await repair.customer.account.keyring.publishKey();
  await repair.owner.account.keyring.publishKey();
  return { ...repair, subject: { jobId: repair.jobId }, threadId: `job_${repair.jobId}` };
}

export async function sendTestMessage(client, subject, text) {
  await client.account.messenger.sendText(subject, text);
  await client.waitForOutbox();
}

/** Waits for messageCount messages. Returns each one's text, and each key notice's type, oldest first. */
export async function readTestThread({ account }, subject, messageCount) {
  const where = { threadId: getThreadId(subject, account.id) };
  await waitUntil(
    async () =>
      (await account.database.findRecord('threads', where.threadId)) &&
      (await account.database.queryRecords('messages', { where })).length === messageCount,
  );
  const { items } = await loadThreadPage(account, subject, 50);
  return items
    .filter(item => !['day', 'jobEvent', 'orderEvent'].includes(item.type))
    .map(item => item.content?.text ?? item.content?.type ?? item.type)
    .reverse();
}

import { createLocalAccount } from '../../../tests/support/createLocalAccount';
import { expectRejection } from '../../../tests/support/garageFixtures';
import { OWNER } from '../../../tests/support/jobFixtures';

const SUBJECT = { businessId: 'other-garage' };

it('rejects 4,001 characters, and queues nothing', async () => {
  const { messenger, outbox } = await createLocalAccount(OWNER);

  await expectRejection(messenger.sendText(SUBJECT, 'a'.repeat(4001)), 'message_too_long');
  expect(outbox.queue.getEntries()).toEqual([]);
});

it.each(['👍', '\u0001'])(
  'keeps 4,000 of %j within the ciphertext limit of the rules',
  async character => {
    const { messenger, database } = await createLocalAccount(OWNER);

    await messenger.sendText(SUBJECT, character.repeat(4000));

    const [message] = await database.queryRecords('messages');
    expect(message.ciphertext.length).toBeLessThanOrEqual(32_768);
  },
);

import type { ThreadSubject } from '../../domain/messaging/threadSubject';
import { MS_PER_MINUTE } from '../../domain/time/kigaliTime';
import type { PickedFile } from '../../src/platform/files';
import { loadThreadPage } from '../../src/services/messaging/loadThreadPage';
import { HeadlessClient } from '../client/HeadlessClient';
import { createSamplePhoto } from './createSamplePhoto';
import type { SeedContext } from './SeedContext';
import { createTestLoginSecret } from './testLoginKeys';

type ChatLine = [sender: HeadlessClient, content: string | PickedFile];

/** Sends the lines three minutes apart, the last one three minutes ago. */
async function seedChat(
  { setClockAge }: SeedContext,
  subject: ThreadSubject,
  lines: ChatLine[],
): Promise<void> {
  for (const [index, [sender, content]] of lines.entries()) {
    const { messenger } = sender.account;
    const { thread, lastReceivedAt } = await loadThreadPage(sender.account, subject, 1);
    await messenger.saveReceipt(thread.id, 'read', lastReceivedAt);

    setClockAge((lines.length - index) * 3 * MS_PER_MINUTE);
    await (typeof content === 'string'
      ? messenger.sendText(subject, content)
      : messenger.sendPhoto(subject, content));
    await sender.waitForOutbox();
  }
  setClockAge(0);
}

export async function seedMessaging(context: SeedContext): Promise<void> {
  const { customer, owner, retailer } = context.clients;
  for (const { account, device } of Object.values(context.clients)) {
    await device.keychain.setSecret(account.id, createTestLoginSecret(account.id));
    await account.keyring.publishKey();
  }

  const orders = await retailer.account.database.queryRecords('orders');
  const [job] = await customer.account.database.queryRecords('jobs', {
    where: { description: 'Front brake pads' },
  });
  const order = orders.find(candidate => candidate.garageId === job?.businessId);
  if (!job || !order) {
    throw new Error(
      'seedMessaging requires the job "Front brake pads" and an order from its garage',
    );
  }

  await seedChat(context, { orderId: order.id }, [
    [owner, 'Mwaramutse Josiane. Are these the genuine Toyota parts?'],
    [retailer, 'Yego, in sealed boxes 👍'],
  ]);
  await seedChat(context, { businessId: order.retailerId }, [
    [customer, 'Bonjour, avez-vous des essuie-glaces pour une RAV4 de 2014 ?'],
  ]);
  await seedChat(context, { jobId: job.id }, [
    [owner, 'Muraho Aline. The front pads are down to 2 mm.'],
    [owner, createSamplePhoto()],
    [customer, 'Murakoze. Can it be ready by four?'],
    [owner, 'Yes, we have the parts in stock.'],
  ]);
}

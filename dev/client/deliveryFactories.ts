import type { CallableInput } from '../../domain/registry/callables';
import { createId } from '../../src/utils/createId';
import { createSamplePhoto } from '../seed/createSamplePhoto';
import { HeadlessClient } from './HeadlessClient';
import type { BusinessClient } from './stockFactories';

/** Dispatches a packed order through the retailer's client, and returns the trip's id. */
export async function offerTrip(
  shop: BusinessClient,
  orderId: string,
  overrides: Partial<CallableInput<'dispatchOrder'>> = {},
): Promise<string> {
  const input = { tripId: createId(), orderId, fee: 2500, ...overrides };
  await shop.owner.account.callFunction('dispatchOrder', input);
  return input.tripId;
}

/** Takes an accepted trip through pick-up and a drop-off with a photo. */
export async function completeTrip(driver: HeadlessClient, tripId: string): Promise<void> {
  const photoId = await driver.account.files.importFile(createSamplePhoto());
  await driver.account.outbox.submitCommand('confirmPickup', { tripId });
  await driver.runCommand('confirmDropoff', { tripId, photoId });
}

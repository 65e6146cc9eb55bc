import { addPart, addRetailer } from '../../dev/client/stockFactories';
import { createTestAccount } from './testClients';

/** Returns a new retailer that lists 5 brake pad sets, SKU BP-0465, at 5,000. */
export async function createTestShop(partOverrides = {}, businessOverrides = {}) {
  const owner = await createTestAccount({ name: 'Josiane Mukamana', roles: ['retailer'] });
  const shop = await addRetailer(owner, businessOverrides);
  return { ...shop, partId: await addPart(shop, { isListed: true, ...partOverrides }) };
}

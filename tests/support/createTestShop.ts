import { addPart, addRetailer } from '../../dev/client/stockFactories';
import { createTestBusiness } from './testClients';

/** Returns a new retailer that lists 5 brake pad sets, SKU BP-0465, at 5,000. */
export async function createTestShop(partOverrides = {}, businessOverrides = {}) {
  const shop = await createTestBusiness({ name: 'Josiane Mukamana', roles: ['retailer'] }, owner =>
    addRetailer(owner, businessOverrides),
  );
  return { ...shop, partId: await addPart(shop, { isListed: true, ...partOverrides }) };
}

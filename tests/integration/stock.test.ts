import { buildQueryTokens } from '../../domain/marketplace/searchTokens';
import {
  fetchListingPage,
  FIRST_LISTING_CURSOR,
} from '../../src/services/marketplace/fetchListings';
import { createTestShop } from '../support/createTestShop';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { createSecondDevice, sendRawCommand } from '../support/testClients';

async function fetchAllListings({ owner, businessId }, text) {
  const search = { retailerIds: [businessId], tokens: buildQueryTokens(text, null) };
  const listings = [];
  for (let cursor = FIRST_LISTING_CURSOR; cursor;) {
    const page = await fetchListingPage(owner.account.connection, search, cursor);
    listings.push(...page.listings);
    cursor = page.nextCursor;
  }
  return listings;
}

it('counts the offline adjustments of two phones', async () => {
  const { owner, partId } = await createTestShop();
  const phones = [owner, await createSecondDevice(owner)];
  phones.forEach(phone => phone.device.isOnline.setValue(false));
  await phones[0].account.outbox.submitCommand('adjustStock', {
    partId,
    delta: 4,
    reason: 'received',
  });
  await phones[1].account.outbox.submitCommand('adjustStock', {
    partId,
    delta: -2,
    reason: 'used',
  });

  for (const phone of phones) {
    phone.device.isOnline.setValue(true);
    await phone.waitForOutbox();
  }

  expect(await fetchServerRecord('parts', partId)).toMatchObject({ qty: 7 });
});

it('notifies the owner once when a part becomes low', async () => {
  const { owner, partId } = await createTestShop({ reorderLevel: 3 });

  await owner.runCommand('adjustStock', { partId, delta: -2, reason: 'used' });
  await owner.runCommand('adjustStock', { partId, delta: -1, reason: 'used' });

  expect(await fetchServerRecords('notifications', { subjectId: partId })).toMatchObject([
    { type: 'part_low_stock', parameters: { qty: 3 } },
  ]);
});

it('publishes neither the cost nor a large stock level', async () => {
  const { partId } = await createTestShop({ cost: 3517, qty: 480, reorderLevel: 77 });

  const values = Object.values(await fetchServerRecord('listings', partId));

  expect(values.filter(value => [3517, 480, 77].includes(value))).toEqual([]);
});

it('withdraws a listing and publishes it again', async () => {
  const shop = await createTestShop();

  await shop.owner.runCommand('updatePart', { partId: shop.partId, isListed: false });
  expect(await fetchAllListings(shop, '')).toHaveLength(0);

  await shop.owner.runCommand('updatePart', { partId: shop.partId, isListed: true });
  expect(await fetchAllListings(shop, '')).toHaveLength(1);
});

it('pages through equal prices without a gap or a repeat', async () => {
  const shop = await createTestShop();
  const rows = Array.from({ length: 70 }, (_, index) => ({
    sku: `F${index}`,
    name: index % 2 ? 'Oil filter' : 'Air filter',
    price: 5000,
    countedQty: 1,
    expectedQty: 0,
  }));
  await shop.owner.runCommand('importParts', { businessId: shop.businessId, isListed: true, rows });

  const listings = await fetchAllListings(shop, 'oil filters');

  expect(listings.map(listing => listing.sku).sort()).toEqual(
    rows
      .filter(row => row.name === 'Oil filter')
      .map(row => row.sku)
      .sort(),
  );
});

it("does not let a competitor change a retailer's part", async () => {
  const [shop, competitor] = [await createTestShop(), await createTestShop()];

  const result = await sendRawCommand(competitor.owner, 'updatePart', {
    partId: shop.partId,
    price: 1,
  });

  expect(result.rejection.code).toBe('record_not_found');
});

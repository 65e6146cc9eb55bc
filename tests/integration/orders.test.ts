import { runOrder } from '../../dev/client/runOrder';
import { addPart } from '../../dev/client/stockFactories';
import { createId } from '../../src/utils/createId';
import { createTestShop } from '../support/createTestShop';
import {
  fetchServerRecord,
  fetchServerRecords,
  updateServerRecord,
} from '../support/serverRecords';
import {
  createTestAccount,
  createTestGarage,
  createTestRepair,
  sendRawCommand,
} from '../support/testClients';

const fetchQty = async partId => (await fetchServerRecord('parts', partId)).qty;

async function createCustomerOrder(status, qty = 2) {
  const [shop, buyer] = [await createTestShop(), await createTestAccount()];
  return {
    shop,
    buyer,
    orderId: await runOrder({ buyer, shop, qtyBySku: { 'BP-0465': qty } }, status),
  };
}

const sendCart = (buyer, orderId, expectedTotal) =>
  buyer.runCommand('sendOrder', { orderId, expectedTotal, fulfilment: 'collection' });

it('accepts one of two simultaneous orders for the whole stock, and says why not the other', async () => {
  const { shop, buyer, orderId } = await createCustomerOrder('sent', 5);
  const secondOrderId = await runOrder({ buyer, shop, qtyBySku: { 'BP-0465': 5 } }, 'sent');

  const results = await Promise.all(
    [orderId, secondOrderId].map(id => sendRawCommand(shop.owner, 'acceptOrder', { orderId: id })),
  );

  expect(results.flatMap(result => result.rejection ?? [])).toMatchObject([
    { code: 'stock_insufficient', parameters: { shortfallQty: 5 } },
  ]);
  expect(await fetchQty(shop.partId)).toBe(0);
});

it("adds a replayed delivery to the garage's part once, by SKU", async () => {
  const [shop, garage] = [await createTestShop(), await createTestGarage()];
  await addPart(garage, { sku: 'bp-0465', qty: 4 });
  const orderId = await runOrder(
    { buyer: garage.owner, garageId: garage.businessId, shop, qtyBySku: { 'BP-0465': 2 } },
    'packed',
  );
  const request = { id: createId() };

  await sendRawCommand(shop.owner, 'completeOrder', { orderId }, request);
  await sendRawCommand(shop.owner, 'completeOrder', { orderId }, request);
  await sendRawCommand(garage.owner, 'completeOrder', { orderId });

  expect(await fetchServerRecords('parts', { businessId: garage.businessId })).toMatchObject([
    { qty: 6 },
  ]);
});

it("clears a job's waiting-for-parts flag when its last order arrives", async () => {
  const { owner, businessId, jobId } = await createTestRepair('approved');
  await updateServerRecord('jobs', jobId, { isWaitingForParts: true });
  const options = {
    buyer: owner,
    garageId: businessId,
    jobId,
    shop: await createTestShop(),
    qtyBySku: { 'BP-0465': 1 },
  };
  const orderId = await runOrder(options, 'packed');

  await runOrder(options, 'delivered');
  expect((await fetchServerRecord('jobs', jobId)).isWaitingForParts).toBe(true);

  await owner.runCommand('completeOrder', { orderId });
  expect((await fetchServerRecord('jobs', jobId)).isWaitingForParts).toBe(false);
});

it('marks a job while an order for it is open', async () => {
  const { owner, businessId, jobId } = await createTestRepair('approved');
  const shop = await createTestShop();

  await runOrder(
    { buyer: owner, garageId: businessId, jobId, shop, qtyBySku: { 'BP-0465': 1 } },
    'sent',
  );

  expect((await fetchServerRecord('jobs', jobId)).hasOpenOrder).toBe(true);
});

it("returns the retailer's stock when an accepted order is cancelled", async () => {
  const { shop, buyer, orderId } = await createCustomerOrder('accepted');

  await buyer.runCommand('cancelOrder', { orderId });

  expect(await fetchQty(shop.partId)).toBe(5);
});

it('returns an order to the buyer alone when a price has changed', async () => {
  const { shop, buyer, orderId } = await createCustomerOrder('draft');
  await shop.owner.runCommand('updatePart', { partId: shop.partId, price: 6000 });

  await sendCart(buyer, orderId, 10_000);

  expect(await fetchServerRecord('orders', orderId)).toMatchObject({
    status: 'draft',
    total: 12_000,
    lines: [{ unitPrice: 6000, previousUnitPrice: 5000 }],
    readScopes: [`user:${buyer.account.id}`],
  });
});

it('marks a line whose listing was withdrawn', async () => {
  const { shop, buyer, orderId } = await createCustomerOrder('draft');
  await shop.owner.runCommand('updatePart', { partId: shop.partId, isListed: false });

  await sendCart(buyer, orderId, 10_000);

  expect(await fetchServerRecord('orders', orderId)).toMatchObject({
    status: 'draft',
    total: 0,
    lines: [{ isUnavailable: true }],
  });
});

it("counts a buyer's payment once the retailer confirms it", async () => {
  const { shop, buyer, orderId } = await createCustomerOrder('accepted');
  const paymentId = createId();

  await buyer.runCommand('recordOrderPayment', {
    orderId,
    paymentId,
    method: 'mobile_money',
    amount: 4000,
    reference: '18273645501',
  });
  expect((await fetchServerRecord('orders', orderId)).paidAmount).toBe(0);

  await shop.owner.runCommand('confirmPayment', { paymentId });
  expect((await fetchServerRecord('orders', orderId)).paidAmount).toBe(4000);
});

it('notifies the other party of each step', async () => {
  const { shop, buyer, orderId } = await createCustomerOrder('accepted');

  const notifications = await fetchServerRecords('notifications', { subjectId: orderId });

  expect(notifications.map(({ type, readScopes }) => [type, ...readScopes]).sort()).toEqual([
    ['order_accepted', `user:${buyer.account.id}`],
    ['order_sent', `owner:${shop.businessId}`],
  ]);
});

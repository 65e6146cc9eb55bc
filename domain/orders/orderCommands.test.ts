import { InMemoryRecords } from '../../tests/support/InMemoryRecords';
import { CUSTOMER, MECHANIC } from '../../tests/support/jobFixtures';
import {
  createCartInput,
  createOrderRecords,
  RETAILER,
  SHOP_PAD_ID,
} from '../../tests/support/stockFixtures';

const ORDER = { orderId: 'order' };

describe('a cart', () => {
  it('is one draft per retailer', async () => {
    const records = await createOrderRecords('draft');

    await records.runCommand(CUSTOMER, 'updateCart', createCartInput(3, { newOrderId: 'second' }));

    expect(records.findRecords('orders')).toMatchObject([{ id: 'order', total: 15_000 }]);
  });

  it('is not readable by the retailer', async () => {
    const records = await createOrderRecords('draft');

    expect(records.getRecord('orders', 'order').readScopes).toEqual(['user:customer']);
  });

  it('is deleted with its last line', async () => {
    const records = await createOrderRecords('draft');

    await records.runCommand(CUSTOMER, 'updateCart', createCartInput(0));

    expect(records.findRecords('orders')).toEqual([]);
  });

  it("cannot be filled by the garage's mechanic", async () => {
    await expect(
      new InMemoryRecords().runCommand(
        MECHANIC,
        'updateCart',
        createCartInput(1, { garageId: 'garage' }),
      ),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it.each([
    ['cart_changed', { expectedTotal: 5000, fulfilment: 'collection' }],
    ['delivery_address_required', { expectedTotal: 10_000, fulfilment: 'delivery' }],
  ])('is rejected with %s when sent with %j', async (code, input) => {
    const records = await createOrderRecords('draft');

    await expect(
      records.runCommand(CUSTOMER, 'sendOrder', { ...ORDER, ...input }),
    ).rejects.toMatchObject({ code });
  });
});

it("lowers the retailer's stock on acceptance", async () => {
  const records = await createOrderRecords('accepted');

  expect(records.getRecord('parts', SHOP_PAD_ID).qty).toBe(3);
});

it('delivers a collected order without a trip', async () => {
  const records = await createOrderRecords('delivered');

  expect(records.getRecord('orders', 'order').timeline.map(event => event.status)).toEqual([
    'sent',
    'accepted',
    'packed',
    'delivered',
  ]);
});

it.each([
  { name: 'acceptOrder', actor: CUSTOMER, status: 'sent', code: 'permission_denied' },
  { name: 'acceptOrder', actor: RETAILER, status: 'accepted', code: 'order_transition_invalid' },
  { name: 'rejectOrder', actor: RETAILER, status: 'sent', code: 'invalid_input' },
  { name: 'cancelOrder', actor: RETAILER, status: 'sent', code: 'permission_denied' },
  { name: 'cancelOrder', actor: CUSTOMER, status: 'packed', code: 'order_already_packed' },
  { name: 'completeOrder', actor: CUSTOMER, status: 'sent', code: 'order_transition_invalid' },
  { name: 'shipOrder', actor: RETAILER, status: 'packed', code: 'order_transition_invalid' },
])(
  'rejects $name by the $actor.id in status $status with $code',
  async ({ name, status, code, actor }) => {
    const records = await createOrderRecords(status);

    await expect(records.runCommand(actor, name, ORDER)).rejects.toMatchObject({ code });
  },
);

it('accepts a payment on a cancelled order', async () => {
  const records = await createOrderRecords('accepted');
  await records.runCommand(CUSTOMER, 'cancelOrder', ORDER);

  await records.runCommand(RETAILER, 'recordOrderPayment', {
    ...ORDER,
    paymentId: 'payment',
    method: 'cash',
    amount: 4000,
  });

  expect(records.getRecord('payments', 'payment')).toMatchObject({
    orderId: 'order',
    status: 'confirmed',
  });
});

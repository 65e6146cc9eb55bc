import { calculateBuyerBalances, summarizeSales } from './salesReport';

const PADS = { partId: 'pads', name: 'Pads', qty: 2, unitPrice: 5000 };
const BELT = { partId: 'belt', name: 'Belt', qty: 1, unitPrice: 15_000 };

const createOrder = overrides => ({
  status: 'delivered',
  acceptedOn: '2027-01-08',
  garageId: 'garage',
  lines: [PADS],
  total: 10_000,
  ...overrides,
});
const createSale = overrides => ({
  date: '2027-01-08',
  isReturned: false,
  lines: [PADS],
  total: 10_000,
  ...overrides,
});

it('leaves cancelled orders and returned sales out of the total', () => {
  const summary = summarizeSales(
    [createOrder(), createOrder({ status: 'cancelled' })],
    [createSale(), createSale({ isReturned: true })],
  );

  expect(summary.totalAmount).toBe(20_000);
});

it('ranks best sellers by amount across orders and counter sales', () => {
  const summary = summarizeSales([createOrder({ lines: [BELT, PADS] })], [createSale()]);

  expect(summary.bestSellers).toMatchObject([
    { name: 'Pads', qty: 4, amount: 20_000 },
    { name: 'Belt', amount: 15_000 },
  ]);
});

it("sums a buyer's orders, less confirmed payments", () => {
  const balances = calculateBuyerBalances([
    { order: createOrder({ garageId: 'other' }), payments: [] },
    { order: createOrder(), payments: [{ status: 'confirmed', amount: 4000 }] },
    { order: createOrder(), payments: [{ status: 'pending', amount: 10_000 }] },
  ]);

  expect(balances).toMatchObject([
    { buyerScope: 'owner:garage', dueAmount: 16_000 },
    { buyerScope: 'owner:other', dueAmount: 10_000 },
  ]);
});

import type { OrderStatus } from '../../domain/orders/orderStatus';
import { parsePartsCsv } from '../../domain/stock/parsePartsCsv';
import { getPartId } from '../../domain/stock/part';
import { planPartImport } from '../../domain/stock/planPartImport';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';
import { addVehicle, createLineItem, createPartLine } from '../client/factories';
import { runOrder, type OrderOptions } from '../client/runOrder';
import { runRepair } from '../client/runRepair';
import { addRetailer, type BusinessClient } from '../client/stockFactories';
import { createSamplePhoto } from './createSamplePhoto';
import { COMPETITOR_PARTS_CSV, GARAGE_PARTS_CSV, RETAILER_PARTS_CSV } from './partCatalogues';
import type { SeedContext } from './SeedContext';
import type { SeedGarageIds } from './seedGarages';
import { TEST_PASSWORD } from './testLogins';

const COUNTER_SALES = [
  { sku: 'BAT-60AH', qty: 2, ageHours: 24 * 9 },
  { sku: 'TY-195-65-15', qty: 2, ageHours: 24 * 4 },
  { sku: 'KYB-349024', qty: 4, ageHours: 24 * 2 },
  { sku: '90915-YZZE1', qty: 12, ageHours: 24 },
  { sku: 'CH-428-HLX', qty: 1, ageHours: 0.5 },
];

async function importCatalogue(
  { owner, businessId }: BusinessClient,
  text: string,
  isListed: boolean,
): Promise<void> {
  const { rows } = planPartImport(parsePartsCsv(text).parts, []);
  await owner.runCommand('importParts', { businessId, isListed, rows });
}

async function seedCounterSales(
  { setClockAge }: SeedContext,
  { owner, businessId }: BusinessClient,
): Promise<void> {
  for (const { sku, qty, ageHours } of COUNTER_SALES) {
    setClockAge(ageHours * MS_PER_HOUR);
    const {
      id: partId,
      name,
      price,
    } = await owner.waitForRecord('parts', getPartId(businessId, sku));
    await owner.runCommand('recordCounterSale', {
      saleId: createId(),
      businessId,
      method: 'cash',
      lines: [{ partId, name, qty, unitPrice: price }],
    });
  }
}

async function seedOrders(
  { clients, setClockAge }: SeedContext,
  garageIds: SeedGarageIds,
  shop: BusinessClient,
) {
  const garage = { buyer: clients.owner, garageId: garageIds.businessId };
  const secondGarage = { buyer: clients.secondOwner, garageId: garageIds.secondBusinessId };

  function seedOrder(status: OrderStatus, ageHours: number, options: Omit<OrderOptions, 'shop'>) {
    const stepHours = Math.min(ageHours, 2) / 5;
    const onStep = (stepIndex: number) =>
      setClockAge((ageHours - stepIndex * stepHours) * MS_PER_HOUR);
    return runOrder({ ...options, shop, onStep }, status);
  }

  const paid = await seedOrder('delivered', 75, {
    ...garage,
    qtyBySku: { 'EO-5W30-4L': 6, '04465-42160': 4 },
  });
  await shop.owner.runCommand('recordOrderPayment', {
    orderId: paid,
    paymentId: createId(),
    method: 'cash',
    amount: 326_000,
  });

  return {
    paid,
    unpaid: await seedOrder('delivered', 28, {
      ...secondGarage,
      qtyBySku: { 'BAT-60AH': 1, '90915-YZZE1': 10 },
    }),
    packedForDelivery: await seedOrder('packed', 1.5, {
      ...garage,
      fulfilment: 'delivery',
      qtyBySku: { 'CK-HIACE-5L': 1, '17801-22020': 4 },
    }),
    accepted: await seedOrder('accepted', 0.8, {
      buyer: clients.fleetCustomer,
      qtyBySku: { 'WB-22': 2 },
    }),
    sent: await seedOrder('sent', 0.1, {
      ...secondGarage,
      fulfilment: 'delivery',
      qtyBySku: { '04465-42160': 2, 'K16R-U11': 4, 'BF-DOT4-1L': 1 },
    }),
  };
}

/** A job that needs four spark plugs, of which the garage has one. */
async function seedJobWithShortfall(
  { createClient, setClockAge }: SeedContext,
  garage: BusinessClient,
): Promise<string> {
  const customer = await createClient({
    name: 'Yvonne Umutoni',
    phone: '+250788000051',
    roles: ['customer'],
    email: 'yvonne.umutoni@dukanike.test',
    password: TEST_PASSWORD,
  });
  const vehicleId = await addVehicle(customer, {
    model: 'Carina E',
    year: 1997,
    plate: 'RAB 268 H',
    odometerKm: 312_400,
  });
  const lines = [
    createLineItem({ description: 'Replace spark plugs', unitPrice: 8000 }),
    { ...createPartLine('Spark plug', 4, 4500), partId: getPartId(garage.businessId, 'K16R-U11') },
  ];
  setClockAge(4 * MS_PER_HOUR);
  const { jobId } = await runRepair(
    { ...garage, customer, vehicleId, lines, description: 'Engine misfires' },
    'in_progress',
  );
  return jobId;
}

export async function seedStock(context: SeedContext, garageIds: SeedGarageIds) {
  const { clients, createClient, setClockAge } = context;
  const garage = { owner: clients.owner, businessId: garageIds.businessId };
  const shop = await addRetailer(clients.retailer, {
    mobileMoneyCode: '054321',
    openingHours: [...Array(6).fill({ opensAtMinute: 7 * 60, closesAtMinute: 19 * 60 }), null],
  });
  const competitor = await addRetailer(
    await createClient({
      name: 'Innocent Bizimana',
      phone: '+250788000050',
      roles: ['retailer'],
      email: 'innocent.bizimana@dukanike.test',
      password: TEST_PASSWORD,
    }),
    {
      name: 'Remera Auto Parts',
      phone: '+250788000400',
      landmark: 'Remera, near the stadium',
      lat: -1.9578,
      lng: 30.1127,
    },
  );

  setClockAge(30 * MS_PER_DAY);
  await importCatalogue(shop, RETAILER_PARTS_CSV, true);
  await importCatalogue(competitor, COMPETITOR_PARTS_CSV, true);
  await importCatalogue(garage, GARAGE_PARTS_CSV, false);
  await shop.owner.runCommand('updatePart', {
    partId: getPartId(shop.businessId, '43512-42100'),
    photoId: await shop.owner.account.files.importFile(createSamplePhoto()),
  });

  await seedCounterSales(context, shop);
  const orderIds = await seedOrders(context, garageIds, shop);
  const shortfallJobId = await seedJobWithShortfall(context, garage);
  setClockAge(0);

  return {
    retailerId: shop.businessId,
    competitorId: competitor.businessId,
    orderIds,
    shortfallJobId,
  };
}

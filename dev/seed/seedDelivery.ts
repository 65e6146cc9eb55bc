import { MS_PER_HOUR } from '../../domain/time/kigaliTime';
import { KIGALI_CENTER } from '../../src/constants/kigaliCenter';
import { deletePresence, savePresence } from '../../src/services/delivery/positionWrites';
import { completeTrip, offerTrip } from '../client/deliveryFactories';
import { runOrder, type OrderOptions } from '../client/runOrder';
import type { SeedContext } from './SeedContext';

const SKU = 'WB-22';

/** Gives the driver a paid settlement, a requested one, and two trips that are not settled. */
export async function seedDelivery({ clients, setClockAge }: SeedContext): Promise<void> {
  const { driver, retailer, secondOwner: buyer } = clients;
  const [business] = await retailer.account.database.queryRecords('businesses');
  const [garage] = await buyer.account.database.queryRecords('businesses');
  const [vehicle] = await driver.account.database.queryRecords('vehicles');
  if (!business || !garage || !vehicle) {
    throw new Error('seedDelivery requires the seeded retailer, second garage and motorcycle');
  }
  const shop = { owner: retailer, businessId: business.id };
  const orderOptions: OrderOptions = {
    buyer,
    shop,
    garageId: garage.id,
    fulfilment: 'delivery',
    qtyBySku: { [SKU]: 1 },
  };

  async function seedTrip(ageHours: number, fee: number): Promise<void> {
    setClockAge(ageHours * MS_PER_HOUR);
    const tripId = await offerTrip(shop, await runOrder(orderOptions, 'packed'), { fee });
    await driver.account.callFunction('acceptTrip', { tripId });
    await completeTrip(driver, tripId);
  }

  await savePresence(driver.account.connection, vehicle.id, KIGALI_CENTER);
  await seedTrip(80, 3200);
  await driver.runCommand('requestSettlement', {});
  for (const { id } of await driver.account.database.queryRecords('settlements')) {
    await retailer.waitForRecord('settlements', id);
    await retailer.runCommand('paySettlement', { settlementId: id, reference: '18273645091' });
  }
  await seedTrip(54, 1800);
  await driver.runCommand('requestSettlement', {});
  await seedTrip(30, 2500);
  await seedTrip(0.2, 1500);
  await deletePresence(driver.account.connection);
  setClockAge(0);
}

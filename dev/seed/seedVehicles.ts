import { MS_PER_DAY } from '../../domain/time/kigaliTime';
import { addVehicle } from '../client/factories';
import type { SeedContext } from './SeedContext';
import { seedVehicleRecords } from './seedVehicleRecords';

export async function seedVehicles(context: SeedContext) {
  const { customer, fleetCustomer, driver } = context.clients;
  const vehicleIds = {
    rav4: await addVehicle(customer, {
      odometerKm: 120_600,
      createdAt: Date.now() - 200 * MS_PER_DAY,
    }),
    hiace: await addVehicle(fleetCustomer, {
      type: 'van',
      model: 'Hiace',
      year: 2011,
      plate: 'RAE 107 B',
      odometerKm: 264_300,
      fuelType: 'diesel',
    }),
    corolla: await addVehicle(fleetCustomer, {
      model: 'Corolla',
      year: 2006,
      plate: 'RAC 915 M',
      vin: 'NZE121-3184420',
      odometerKm: 198_720,
    }),
    hilux: await addVehicle(fleetCustomer, {
      type: 'truck',
      model: 'Hilux',
      year: 2018,
      plate: 'RAF 330 T',
      odometerKm: 96_150,
      fuelType: 'diesel',
    }),
    motorcycle: await addVehicle(driver, {
      type: 'motorcycle',
      make: 'TVS',
      model: 'HLX 125',
      year: 2022,
      plate: 'RG 614 C',
      odometerKm: 40_000,
      createdAt: Date.now() - 40 * MS_PER_DAY,
    }),
  };
  await seedVehicleRecords(context, vehicleIds);
  return vehicleIds;
}

export type SeedVehicleIds = Awaited<ReturnType<typeof seedVehicles>>;

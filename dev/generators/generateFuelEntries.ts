import type { PersonalFields } from '../../src/services/outbox/Outbox';
import { createFuelEntryFields, getRelativeDate } from '../client/vehicleFactories';

const PRICE_PER_LITRE = 1862;

interface FuelLogOptions {
  vehicleId: string;
  entryCount: number;
  daysBetweenEntries: number;
  distanceBetweenEntriesKm: number;
  lastOdometerKm: number;
  litresPer100Km: number;
  getRandom(): number;
}

/** Returns full-tank entries that end yesterday, oldest first. Consumption varies by up to 12%. */
export function generateFuelEntries(options: FuelLogOptions): PersonalFields<'fuelEntries'>[] {
  const { vehicleId, entryCount, distanceBetweenEntriesKm } = options;

  return Array.from({ length: entryCount }, (_, index) => {
    const laterEntryCount = entryCount - 1 - index;
    const variation = 0.88 + 0.24 * options.getRandom();
    const litres =
      Math.round((distanceBetweenEntriesKm * options.litresPer100Km * variation) / 10) / 10;
    return createFuelEntryFields({
      vehicleId,
      date: getRelativeDate(-1 - Math.floor(laterEntryCount * options.daysBetweenEntries)),
      odometerKm: options.lastOdometerKm - laterEntryCount * distanceBetweenEntriesKm,
      litres,
      cost: Math.round(litres * PRICE_PER_LITRE),
    });
  });
}

import { createRecord, type RecordWrite } from '../../domain/records/recordWrites';
import { getUserScope } from '../../domain/records/scopes';
import type { Part } from '../../domain/stock/part';
import { createRandom } from './createRandom';
import { generateFuelEntries } from './generateFuelEntries';
import {
  generateGarageHistory,
  generatePartWrites,
  type GarageSize,
  type GarageTemplate,
} from './generateGarageHistory';
import { generatePersonName } from './generateJobs';
import { generateRecordCopies, type RecordGroup } from './generateRecordCopies';

/** One account's history, in a form that is small enough to send to a browser. */
export interface HistoryPlan {
  seed: number;
  garage?: { template: GarageTemplate; size: GarageSize };
  shop?: { templatePart: Part; partCount: number };
  fuel?: { ownerId: string; vehicleId: string; entryCount: number };
  groups: RecordGroup[];
}

export function generateFuelWrites(
  { ownerId, vehicleId, entryCount }: NonNullable<HistoryPlan['fuel']>,
  getRandom: () => number,
): RecordWrite[] {
  const entries = generateFuelEntries({
    vehicleId,
    entryCount,
    daysBetweenEntries: 0.9,
    distanceBetweenEntriesKm: 200,
    lastOdometerKm: 420_000,
    litresPer100Km: 8.5,
    getRandom,
  });
  const ownership = { ownerId, readScopes: [getUserScope(ownerId)] };
  return entries.map(entry => createRecord('fuelEntries', { ...entry, ...ownership }));
}

export function generateHistory({ seed, garage, shop, fuel, groups }: HistoryPlan): RecordWrite[] {
  const getRandom = createRandom(seed);
  const copies = groups
    .flatMap(generateRecordCopies)
    .map(write =>
      write.collection === 'garageCustomers'
        ? { ...write, record: { ...write.record, name: generatePersonName(getRandom) } }
        : write,
    );
  return [
    garage ? generateGarageHistory(garage.template, garage.size, getRandom) : [],
    shop ? generatePartWrites(shop.templatePart, shop.partCount, getRandom) : [],
    fuel ? generateFuelWrites(fuel, getRandom) : [],
    copies,
  ].flat();
}

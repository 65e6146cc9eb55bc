import {
  searchCustomerVehicles,
  type CustomerVehicle,
} from '../../../domain/customers/customerVehicle';
import { fillSearchCache } from '../../utils/fillSearchCache';
import { groupByKey } from '../../utils/groupByKey';
import { sortByName } from '../../utils/sortByName';
import { LocalDatabase } from '../cache/LocalDatabase';
import type { Page } from '../cache/Page';

/** Returns the garage's first vehicles with their customers, ordered by the customer's name. */
export async function loadCustomerVehicles(
  database: LocalDatabase,
  businessId: string,
  minCount: number,
): Promise<Page<CustomerVehicle>> {
  const where = { businessId };
  const page = await database.queryPage('garageCustomers', { where, minCount, order: 'ascending' });
  const customers = (await sortByName(page.items)).slice(0, minCount);
  const hasMore = page.hasMore || page.items.length > minCount;
  const vehicleFilters = hasMore ? customers.map(({ id }) => ({ garageCustomerId: id })) : [where];
  const vehicleLists = await Promise.all(
    vehicleFilters.map(filter => database.queryRecords('garageVehicles', { where: filter })),
  );

  const vehiclesByCustomerId = groupByKey(vehicleLists.flat(), vehicle => vehicle.garageCustomerId);
  const items = customers.flatMap(customer =>
    (vehiclesByCustomerId.get(customer.id) ?? []).map(vehicle => ({
      id: vehicle.id,
      customer,
      vehicle,
    })),
  );
  await fillSearchCache(items, searchCustomerVehicles);
  return { items, hasMore };
}

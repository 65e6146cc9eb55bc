import type { CustomerVehicle } from '../../../../domain/customers/customerVehicle';
import { useLocalQuery } from '../../../hooks/useRecords';

/** The garage's vehicles with their customers, ordered by the customer's name. */
export function useCustomerVehicles(businessId: string) {
  return useLocalQuery(
    ['customerVehicles', businessId],
    ['garageCustomers', 'garageVehicles'],
    async (database): Promise<CustomerVehicle[]> => {
      const [customers, vehicles] = await Promise.all([
        database.queryRecords('garageCustomers', { where: { businessId } }),
        database.queryRecords('garageVehicles', { where: { businessId } }),
      ]);
      const customersById = new Map(customers.map(customer => [customer.id, customer]));
      const collator = new Intl.Collator();

      return vehicles
        .flatMap(vehicle => {
          const customer = customersById.get(vehicle.garageCustomerId);
          return customer ? [{ id: vehicle.id, customer, vehicle }] : [];
        })
        .sort((first, second) => collator.compare(first.customer.name, second.customer.name));
    },
  );
}

/** data is null when the record is not available. */
export function useCustomerVehicle(garageVehicleId: string | null) {
  return useLocalQuery(
    ['customerVehicle', garageVehicleId],
    ['garageCustomers', 'garageVehicles'],
    async (database): Promise<CustomerVehicle | null> => {
      const vehicle = garageVehicleId
        ? await database.findRecord('garageVehicles', garageVehicleId)
        : null;
      const customer =
        vehicle && (await database.findRecord('garageCustomers', vehicle.garageCustomerId));
      return vehicle && customer && { id: vehicle.id, customer, vehicle };
    },
  );
}

import type { CustomerVehicle } from '../../../../domain/customers/customerVehicle';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadCustomerVehicles } from '../../../services/jobs/loadCustomerVehicles';

/** The garage's vehicles with their customers, ordered by the customer's name. */
export function useCustomerVehicles(businessId: string, options: { needsAllItems: boolean }) {
  return usePagedQuery(
    ['customerVehicles', businessId],
    ['garageCustomers', 'garageVehicles'],
    (database, minCount) => loadCustomerVehicles(database, businessId, minCount),
    options,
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

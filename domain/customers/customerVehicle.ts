import { createSearchFilter, normalizeSearchText } from '../input/search';
import { getVehicleName } from '../vehicles/vehicle';
import type { GarageCustomer } from './garageCustomer';
import type { GarageVehicle } from './garageVehicle';

/** A garage's vehicle record with its customer. id is the vehicle's. */
export interface CustomerVehicle {
  id: string;
  customer: GarageCustomer;
  vehicle: GarageVehicle;
}

/** Returns the international and the national spelling of an E.164 number. */
export function getPhoneSearchFields(phone: string | null): string[] {
  return phone ? [phone, phone.replace('+250', '0')] : [];
}

export const searchCustomerVehicles = createSearchFilter(
  ({ customer, vehicle }: CustomerVehicle) => [
    vehicle.plate,
    customer.name,
    ...getPhoneSearchFields(customer.phone),
  ],
);

/** Returns the stored records that typed details repeat, so that retyping creates no duplicate. */
export function findRepeatedRecords(
  entries: CustomerVehicle[],
  details: { customerId: string | null; name: string; phone: string | null; plate: string },
): Partial<CustomerVehicle> {
  const isSameText = (first: string, second: string) =>
    normalizeSearchText(first) === normalizeSearchText(second);
  const customerEntries = entries.filter(({ customer }) =>
    details.customerId
      ? customer.id === details.customerId
      : customer.phone === details.phone && isSameText(customer.name, details.name),
  );
  const vehicleEntry = customerEntries.find(({ vehicle }) =>
    isSameText(vehicle.plate, details.plate),
  );
  // A name alone does not identify a customer.
  const isIdentified = details.customerId !== null || details.phone !== null;
  return vehicleEntry ?? { customer: isIdentified ? customerEntries[0]?.customer : undefined };
}

/** The copies of customer and vehicle details that a job displays. */
export function getJobPartyFields(customer: GarageCustomer, vehicle: GarageVehicle) {
  return {
    customerId: vehicle.accountId,
    customerName: customer.name,
    customerPhone: customer.phone ?? '',
    garageVehicleId: vehicle.id,
    vehicleId: vehicle.accountVehicleId ?? vehicle.id,
    vehicleName: getVehicleName(vehicle),
    vehicleType: vehicle.type,
    plate: vehicle.plate,
  };
}

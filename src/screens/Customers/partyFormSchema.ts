import { z } from 'zod';
import type { CustomerVehicle } from '../../../domain/customers/customerVehicle';
import { garageVehicleDetailsSchema } from '../../../domain/customers/garageVehicle';
import { normalizePlate } from '../../../domain/input/normalizePlate';
import { formatPhone } from '../../../domain/input/phoneNumber';
import { nameSchema } from '../../../domain/records/fieldSchemas';
import { allowBlank, phoneField } from '../../utils/formFields';

/** A customer and a vehicle as the garage types them. */
export const partyFormSchema = garageVehicleDetailsSchema
  .pick({ type: true, make: true, model: true })
  .extend({
    plate: z.string().transform(normalizePlate).pipe(garageVehicleDetailsSchema.shape.plate),
    name: nameSchema,
    phone: allowBlank(phoneField),
  });

export function getPartyFormValues({
  customer,
  vehicle,
}: Partial<CustomerVehicle>): z.input<typeof partyFormSchema> {
  return {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? ''),
    plate: vehicle?.plate ?? '',
    type: vehicle?.type ?? 'car',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
  };
}

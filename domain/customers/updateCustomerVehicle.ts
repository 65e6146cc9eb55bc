import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { isOpenJobStatus } from '../jobs/jobStatus';
import { updateRecord, type RecordWrite } from '../records/recordWrites';
import { getJobPartyFields } from './customerVehicle';
import { customerDetailsSchema } from './garageCustomer';
import { garageVehicleDetailsSchema } from './garageVehicle';

const inputSchema = z.object({
  customer: customerDetailsSchema.omit({ id: true }),
  vehicle: garageVehicleDetailsSchema,
});

/** Corrects both records, and the customer's open walk-in jobs. A closed job keeps its copies. */
export const updateCustomerVehicle = defineCommand(inputSchema, async (input, context) => {
  const vehicle = await context.getRecord('garageVehicles', input.vehicle.id);
  const customer = await context.getRecord('garageCustomers', vehicle.garageCustomerId);
  const ownedVehicles = await context.findRecords('garageVehicles', {
    garageCustomerId: customer.id,
  });

  assertBusinessOwner(context.actor, vehicle.businessId);

  const customerWrite = updateRecord('garageCustomers', customer, input.customer);
  const vehicleWrite = updateRecord('garageVehicles', vehicle, input.vehicle);
  const writes: RecordWrite[] = [customerWrite, vehicleWrite];
  for (const ownedVehicle of ownedVehicles.filter(({ accountId }) => !accountId)) {
    const jobs = await context.findRecords('jobs', { garageVehicleId: ownedVehicle.id });
    const partyFields = getJobPartyFields(
      customerWrite.record,
      ownedVehicle.id === vehicle.id ? vehicleWrite.record : ownedVehicle,
    );
    writes.push(
      ...jobs
        .filter(job => isOpenJobStatus(job.status))
        .map(job => updateRecord('jobs', job, partyFields)),
    );
  }
  return writes;
});

import { assertBusinessStaff } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { getJobBusinessFields } from '../jobs/getJobBusinessFields';
import { jobSchema } from '../jobs/job';
import { createJob } from '../jobs/jobWrites';
import { idSchema } from '../records/fieldSchemas';
import { createRecord, type RecordWrite } from '../records/recordWrites';
import { getStaffScope } from '../records/scopes';
import { findActorStaffMember } from '../staff/findActorStaffMember';
import { getJobMechanicFields } from '../staff/staffMember';
import { getJobPartyFields } from './customerVehicle';
import { customerDetailsSchema } from './garageCustomer';
import { garageVehicleDetailsSchema } from './garageVehicle';

const inputSchema = jobSchema
  .pick({ businessId: true, description: true, odometerKm: true, promisedAt: true, photoIds: true })
  .extend({
    jobId: idSchema,
    customer: customerDetailsSchema,
    vehicle: garageVehicleDetailsSchema,
  });

/**
 * Opens a job at the garage. The customer and the vehicle are created unless their ids exist. A job
 * that a mechanic opens is assigned to them.
 */
export const createWalkInJob = defineCommand(inputSchema, async (input, context) => {
  const { jobId, customer: customerDetails, vehicle: vehicleDetails, ...jobFields } = input;
  const { businessId } = input;
  const garage = await context.getRecord('businesses', businessId);
  let customer = await context.findRecord('garageCustomers', customerDetails.id);
  let vehicle = await context.findRecord('garageVehicles', vehicleDetails.id);

  assertBusinessStaff(context.actor, businessId);
  if (customer && customer.businessId !== businessId) {
    throw new CommandError('invalid_input', { field: 'customer.id' });
  }
  if (vehicle && vehicle.garageCustomerId !== customerDetails.id) {
    throw new CommandError('invalid_input', { field: 'vehicle.id' });
  }

  const ownership = { businessId, readScopes: [getStaffScope(businessId)] };
  const partyWrites: RecordWrite[] = [];
  if (!customer) {
    const write = createRecord('garageCustomers', { ...customerDetails, ...ownership });
    customer = write.record;
    partyWrites.push(write);
  }
  if (!vehicle) {
    const write = createRecord('garageVehicles', {
      ...vehicleDetails,
      ...ownership,
      garageCustomerId: customer.id,
      accountId: null,
      accountVehicleId: null,
    });
    vehicle = write.record;
    partyWrites.push(write);
  }

  return [
    createJob(context, {
      ...jobFields,
      ...getJobBusinessFields(garage),
      ...getJobPartyFields(customer, vehicle),
      ...getJobMechanicFields(await findActorStaffMember(context, businessId)),
      id: jobId,
    }),
    ...partyWrites,
  ];
});

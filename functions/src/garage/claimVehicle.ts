import { VEHICLE_OWNER_ROLES } from '../../../domain/account/roles';
import { CommandError } from '../../../domain/commands/CommandError';
import type { GarageVehicle } from '../../../domain/customers/garageVehicle';
import { normalizeSearchText } from '../../../domain/input/search';
import type { Job } from '../../../domain/jobs/job';
import { createRecord, updateRecord } from '../../../domain/records/recordWrites';
import { getUserScope } from '../../../domain/records/scopes';
import { callables } from '../../../domain/registry/callables';
import { getVehicleName, vehicleSchema, type Vehicle } from '../../../domain/vehicles/vehicle';
import { defineCallable } from '../commands/defineCallable';
import type { ServerContext } from '../commands/ServerContext';
import { getDatabase } from '../database/getDatabase';
import { verifyAccessCode } from './accessCodes';
import { shareJobWithCustomer } from './shareJobWithCustomer';

/** The plate only selects among the actor's own vehicles, so that a claim creates no duplicate. */
async function findAccountVehicle(
  context: ServerContext,
  plate: string,
): Promise<Vehicle | undefined> {
  const vehicles = await context.findRecords('vehicles', { ownerId: context.actor.id });
  return vehicles.find(
    vehicle => normalizeSearchText(vehicle.plate) === normalizeSearchText(plate),
  );
}

function createAccountVehicle(
  context: ServerContext,
  fields: GarageVehicle & Pick<Vehicle, 'year' | 'fuelType'>,
  jobs: Job[],
): Vehicle {
  const vehicle = vehicleSchema.parse({
    ...fields,
    id: getDatabase().collection('vehicles').doc().id,
    version: 1,
    ownerId: context.actor.id,
    readScopes: [getUserScope(context.actor.id)],
    odometerKm: Math.max(0, ...jobs.map(job => job.odometerKm ?? 0)),
    vin: null,
    photoId: null,
    createdAt: Date.now(),
  });
  context.stageWrites([createRecord('vehicles', vehicle)]);
  return vehicle;
}

export const claimVehicle = defineCallable(
  callables.claimVehicle,
  async ({ code, details }, context) => {
    const { actor } = context;
    if (!actor.roles.some(role => VEHICLE_OWNER_ROLES.includes(role))) {
      throw new CommandError('role_required', { requiredRole: 'customer' });
    }
    const accessCode = await verifyAccessCode(context, 'vehicle_claim', code);
    const garageVehicle = await context.getRecord('garageVehicles', accessCode.subjectId);
    const jobs = await context.findRecords('jobs', { garageVehicleId: garageVehicle.id });
    const summary = {
      vehicleName: getVehicleName(garageVehicle),
      vehicleType: garageVehicle.type,
      plate: garageVehicle.plate,
      jobCount: jobs.length,
    };

    if (accessCode.redeemedBy) {
      return { ...summary, vehicleId: garageVehicle.accountVehicleId };
    }
    const vehicle =
      (await findAccountVehicle(context, garageVehicle.plate)) ??
      (details && createAccountVehicle(context, { ...garageVehicle, ...details }, jobs));
    if (!vehicle) {
      return { ...summary, vehicleId: null };
    }

    const writesByJob = await Promise.all(
      jobs.map(job => shareJobWithCustomer(context, job, vehicle)),
    );
    context.stageWrites([
      updateRecord('accessCodes', accessCode, { redeemedBy: actor.id }),
      updateRecord('garageVehicles', garageVehicle, {
        accountId: actor.id,
        accountVehicleId: vehicle.id,
      }),
      ...writesByJob.flat(),
    ]);
    return { ...summary, vehicleId: vehicle.id };
  },
);

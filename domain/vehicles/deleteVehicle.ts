import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import { isOpenJobStatus } from '../jobs/jobStatus';
import { idSchema } from '../records/fieldSchemas';
import { deleteRecord } from '../records/recordWrites';

export const VEHICLE_CHILD_COLLECTIONS = [
  'fuelEntries',
  'documents',
  'serviceRecords',
  'healthAlerts',
  'vehicleScans',
] as const;

export function assertNoOpenJob(vehicleJobs: Job[]): void {
  const openJob = vehicleJobs.find(job => isOpenJobStatus(job.status));
  if (openJob) {
    throw new CommandError('vehicle_has_open_job', { businessName: openJob.businessName });
  }
}

/** A command, so that the server also sees the jobs and child records that this phone lacks. */
export const deleteVehicle = defineCommand(
  z.object({ vehicleId: idSchema }),
  async ({ vehicleId }, context) => {
    const vehicle = await context.getRecord('vehicles', vehicleId);
    assertNoOpenJob(await context.findRecords('jobs', { vehicleId }));

    const writes = [deleteRecord('vehicles', vehicle)];
    for (const collection of VEHICLE_CHILD_COLLECTIONS) {
      const records = await context.findRecords(collection, { vehicleId });
      writes.push(...records.map(record => deleteRecord(collection, record)));
    }
    return writes;
  },
);

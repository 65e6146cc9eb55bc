import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { getJobBusinessFields } from './getJobBusinessFields';
import { jobSchema } from './job';
import { createJob } from './jobWrites';

const inputSchema = jobSchema
  .pick({ description: true, odometerKm: true, promisedAt: true })
  .extend({ jobId: idSchema, newJobId: idSchema });

const inheritedFieldsSchema = jobSchema.pick({
  customerId: true,
  customerName: true,
  customerPhone: true,
  garageVehicleId: true,
  vehicleId: true,
  vehicleName: true,
  vehicleType: true,
  plate: true,
});

/** Opens a new job for a completed one that came back. It counts against that job's mechanic. */
export const createReworkJob = defineCommand(
  inputSchema,
  async ({ jobId, newJobId, ...fields }, context) => {
    const job = await context.getRecord('jobs', jobId);

    assertBusinessOwner(context.actor, job.businessId);
    if (job.status !== 'completed') {
      throw new CommandError('rework_needs_completed_job', { status: job.status });
    }

    return [
      createJob(context, {
        ...inheritedFieldsSchema.parse(job),
        ...getJobBusinessFields(await context.getRecord('businesses', job.businessId)),
        ...fields,
        id: newJobId,
        reworkOfJobId: job.id,
        reworkMechanicId: job.mechanicId,
      }),
    ];
  },
);

import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { getJobScopes } from '../jobs/jobAccess';
import { loadStaffJob } from '../jobs/loadStaffJob';
import { idSchema } from '../records/fieldSchemas';
import { createRecord } from '../records/recordWrites';
import { scanFieldsSchema } from './scan';

const inputSchema = scanFieldsSchema
  .extend({ scanId: idSchema, jobId: idSchema })
  .refine(scan => scan.readout !== null || scan.codes.length > 0, { path: ['codes'] });

export const attachScan = defineCommand(inputSchema, async ({ scanId, ...fields }, context) => {
  const job = await loadStaffJob(context, fields.jobId);
  if (await context.findRecord('garageScans', scanId)) {
    throw new CommandError('record_exists', { collection: 'garageScans', id: scanId });
  }

  return [
    createRecord('garageScans', {
      ...fields,
      id: scanId,
      vehicleId: job.vehicleId,
      businessId: job.businessId,
      businessName: job.businessName,
      customerId: job.customerId,
      at: context.occurredAt,
      readScopes: getJobScopes(job),
    }),
  ];
});

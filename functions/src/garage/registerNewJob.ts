import { CommandError } from '../../../domain/commands/CommandError';
import { getJobBusinessFields } from '../../../domain/jobs/getJobBusinessFields';
import { updateRecord } from '../../../domain/records/recordWrites';
import { incrementCounter } from '../account/incrementCounter';
import { defineEffect } from '../effects/defineEffect';

/** Numbers a new job, and replaces the garage details from the phone with the stored ones. */
export const registerNewJob = defineEffect('jobs', async ({ before, after: job }, context) => {
  if (before) {
    return [];
  }
  const garage = await context.findRecord('businesses', job.businessId);
  if (garage?.kind !== 'garage' || garage.isClosed) {
    throw new CommandError('garage_unavailable', { businessId: job.businessId });
  }

  const number = await incrementCounter(context, garage.id, 'jobs');
  return [updateRecord('jobs', job, { number, ...getJobBusinessFields(garage) })];
});

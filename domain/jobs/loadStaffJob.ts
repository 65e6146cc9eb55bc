import { assertBusinessStaff } from '../commands/authorization';
import type { CommandContext } from '../commands/defineCommand';
import type { Job } from './job';

/**
 * Loads a job, and checks that the actor is on its garage's staff. Any status passes, so that notes
 * and photos queued offline are kept when the job closes first.
 */
export async function loadStaffJob(context: CommandContext, jobId: string): Promise<Job> {
  const job = await context.getRecord('jobs', jobId);
  assertBusinessStaff(context.actor, job.businessId);
  return job;
}

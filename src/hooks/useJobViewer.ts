import { isBusinessOwner } from '../../domain/commands/authorization';
import type { JobViewer } from '../../domain/jobs/getNextJobAction';
import type { Job } from '../../domain/jobs/job';
import { useIdentity } from './useIdentity';

/** An owner who is also the job's customer sees the side that matches the active role. */
export function useJobViewer(job: Job): JobViewer {
  const { profile, business } = useIdentity();
  if (!profile || (profile.id === job.customerId && business?.id !== job.businessId)) {
    return 'customer';
  }
  return isBusinessOwner(profile, job.businessId) ? 'owner' : 'mechanic';
}

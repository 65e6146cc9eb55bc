import type { Profile } from '../account/profile';
import { assertBusinessOwner } from '../commands/authorization';
import { getOwnerScope, getStaffScope, getUserScope } from '../records/scopes';
import type { Job } from './job';

type JobParties = Pick<Job, 'businessId' | 'customerId'>;

function getCustomerScopes(job: JobParties): string[] {
  return job.customerId ? [getUserScope(job.customerId)] : [];
}

/** Readers of a job: the garage's staff and the customer. */
export function getJobScopes(job: JobParties): string[] {
  return [getStaffScope(job.businessId), ...getCustomerScopes(job)];
}

/** Readers of a job's quotes, invoices and payments: the garage's owner and the customer. */
export function getBillingScopes(job: JobParties): string[] {
  return [getOwnerScope(job.businessId), ...getCustomerScopes(job)];
}

export function assertOwnerOrCustomer(actor: Profile, job: JobParties): void {
  if (actor.id !== job.customerId) {
    assertBusinessOwner(actor, job.businessId);
  }
}

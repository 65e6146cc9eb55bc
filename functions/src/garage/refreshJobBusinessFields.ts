import { findOpenJobs } from '../../../domain/jobs/findOpenJobs';
import { getJobBusinessFields } from '../../../domain/jobs/getJobBusinessFields';
import { matchesFilter } from '../../../domain/records/RecordReader';
import { updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

/** Updates the garage's details on every job that can still be paid, so no customer dials an old code. */
export const refreshJobBusinessFields = defineEffect(
  'businesses',
  async ({ before, after: business }, context) => {
    const fields = getJobBusinessFields(business);
    if (!before || matchesFilter(getJobBusinessFields(before), fields)) {
      return [];
    }
    const openJobs = await findOpenJobs(context, { businessId: business.id });
    const unpaidInvoices = await context.findRecords('invoices', {
      businessId: business.id,
      status: 'sent',
    });
    const unpaidJobs = await Promise.all(
      unpaidInvoices.map(({ jobId }) => context.getRecord('jobs', jobId)),
    );

    return [...openJobs, ...unpaidJobs].map(job => updateRecord('jobs', job, fields));
  },
);

/** A closed job becomes payable again through a late invoice, a reissue or a reversed payment. */
export const refreshUnpaidJobFields = defineEffect(
  'invoices',
  async ({ before, after: invoice }, context) => {
    if (invoice.status !== 'sent' || before?.status === 'sent') {
      return [];
    }
    const job = await context.getRecord('jobs', invoice.jobId);
    const fields = getJobBusinessFields(await context.getRecord('businesses', job.businessId));

    return matchesFilter(job, fields) ? [] : [updateRecord('jobs', job, fields)];
  },
);

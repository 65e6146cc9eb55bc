import { findIssuedInvoice } from '../../domain/billing/invoice';
import type { JobBilling } from '../../domain/jobs/getNextJobAction';
import type { Job } from '../../domain/jobs/job';
import { LocalDatabase } from '../services/cache/LocalDatabase';
import { sortDescending } from '../utils/sortDescending';
import { useLocalQuery } from './useRecords';

export interface JobDetails extends JobBilling {
  job: Job;
}

export async function loadJobBilling(database: LocalDatabase, jobId: string): Promise<JobBilling> {
  const query = { where: { jobId } };
  const [quotes, invoices, payments] = await Promise.all([
    database.queryRecords('quotes', query),
    database.queryRecords('invoices', query),
    database.queryRecords('payments', query),
  ]);
  return {
    quote: quotes[0] ?? null,
    invoice: findIssuedInvoice(invoices),
    payments: sortDescending(payments, payment => payment.at),
  };
}

/** A job with its quote, invoice and payments. data is null when the job is not available. */
export function useJobDetails(jobId: string) {
  return useLocalQuery(
    ['jobDetails', jobId],
    ['jobs', 'quotes', 'invoices', 'payments'],
    async (database): Promise<JobDetails | null> => {
      const job = await database.findRecord('jobs', jobId);
      return job && { job, ...(await loadJobBilling(database, jobId)) };
    },
  );
}

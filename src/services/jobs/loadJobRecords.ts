import { findDraft } from '../../../domain/billing/billDrafts';
import { findIssuedInvoice, type Invoice } from '../../../domain/billing/invoice';
import { findCurrentQuote, sortQuotes, type Quote } from '../../../domain/billing/quote';
import type { Inspection } from '../../../domain/inspections/inspection';
import type { JobBilling } from '../../../domain/jobs/getNextJobAction';
import type { Job } from '../../../domain/jobs/job';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

/** A job with every related record that the account may read. */
export interface JobRecords extends JobBilling {
  job: Job;
  /** In the order sent. */
  quotes: Quote[];
  /** Newest first, void ones included. */
  invoices: Invoice[];
  quoteDraft: Quote | null;
  invoiceDraft: Invoice | null;
  inspection: Inspection | null;
}

export async function loadBillingRecords(database: LocalDatabase, jobId: string) {
  const query = { where: { jobId } };
  const [quotes, invoices, payments] = await Promise.all([
    database.queryRecords('quotes', query),
    database.queryRecords('invoices', query),
    database.queryRecords('payments', query),
  ]);
  return {
    quote: findCurrentQuote(quotes),
    quotes: sortQuotes(quotes),
    invoice: findIssuedInvoice(invoices),
    invoices: sortDescending(
      invoices.filter(({ status }) => status !== 'draft'),
      invoice => invoice.issuedAt,
    ),
    quoteDraft: findDraft(quotes),
    invoiceDraft: findDraft(invoices),
    payments: sortDescending(payments, payment => payment.at),
  };
}

export async function loadJobRecords(
  database: LocalDatabase,
  jobId: string,
): Promise<JobRecords | null> {
  const [job, billing, [inspection = null]] = await Promise.all([
    database.findRecord('jobs', jobId),
    loadBillingRecords(database, jobId),
    database.queryRecords('inspections', { where: { jobId } }),
  ]);
  return job && { job, inspection, ...billing };
}

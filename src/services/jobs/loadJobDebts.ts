import { findJobDebt, type JobDebt } from '../../../domain/reports/findJobDebt';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';
import { loadJobRecords } from './loadJobRecords';

/** Returns the garage's debtors, oldest debt first. It reads views only, and no settled history. */
export async function loadJobDebts(
  database: LocalDatabase,
  businessId: string,
): Promise<JobDebt[]> {
  const where = { businessId };
  const [unpaidInvoices, uninvoicedJobs, reversedPayments] = await Promise.all([
    database.queryRecords('invoices', { view: 'unpaid', where }),
    database.queryRecords('jobs', { view: 'uninvoiced', where }),
    // An invoice stays paid until the server has received the reversal.
    database.queryRecords('payments', { view: 'reversed', where }),
  ]);
  const jobIds = new Set([
    ...unpaidInvoices.map(invoice => invoice.jobId),
    ...uninvoicedJobs.map(job => job.id),
    ...reversedPayments.flatMap(payment => payment.jobId ?? []),
  ]);

  const jobRecords = await Promise.all([...jobIds].map(jobId => loadJobRecords(database, jobId)));
  const debts = jobRecords.flatMap(records => (records && findJobDebt(records)) ?? []);
  return sortDescending(debts, debt => -debt.owedSince);
}

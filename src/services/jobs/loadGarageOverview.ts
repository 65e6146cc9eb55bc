import { getLastEventTime, type Job } from '../../../domain/jobs/job';
import { sumPayments } from '../../../domain/payments/calculateBalance';
import type { Payment } from '../../../domain/payments/payment';
import { sumDebts } from '../../../domain/reports/findJobDebt';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';
import { loadJobDebts } from './loadJobDebts';

export interface GarageOverview {
  openJobs: Job[];
  pendingPayments: { payment: Payment; job: Job }[];
  receivedTodayAmount: number;
  unpaidAmount: number;
}

async function loadPendingPayments(database: LocalDatabase, businessId: string) {
  const payments = await database.queryRecords('payments', {
    view: 'pending',
    where: { businessId },
  });
  const pairs = await Promise.all(
    sortDescending(payments, payment => payment.at).map(async payment => {
      const job = payment.jobId ? await database.findRecord('jobs', payment.jobId) : null;
      return job ? [{ payment, job }] : [];
    }),
  );
  return pairs.flat();
}

/** Reads indexes only, so its cost does not grow with the garage's history. */
export async function loadGarageOverview(
  database: LocalDatabase,
  businessId: string,
  date: string,
): Promise<GarageOverview> {
  const [openJobs, todayPayments, pendingPayments, debts] = await Promise.all([
    database.queryRecords('jobs', { view: 'open', where: { businessId } }),
    database.queryRecords('payments', { where: { date, businessId } }),
    loadPendingPayments(database, businessId),
    loadJobDebts(database, businessId),
  ]);
  return {
    openJobs: sortDescending(openJobs, getLastEventTime),
    pendingPayments,
    receivedTodayAmount: sumPayments(todayPayments, 'confirmed'),
    unpaidAmount: sumDebts(debts),
  };
}

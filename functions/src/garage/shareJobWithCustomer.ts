import type { Invoice } from '../../../domain/billing/invoice';
import type { Quote } from '../../../domain/billing/quote';
import type { Job } from '../../../domain/jobs/job';
import { getBillingScopes, getJobScopes } from '../../../domain/jobs/jobAccess';
import type { RecordReader } from '../../../domain/records/RecordReader';
import { updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import type { Vehicle } from '../../../domain/vehicles/vehicle';

/** Makes the vehicle's owner the job's customer, and a reader of its records other than drafts. */
export async function shareJobWithCustomer(
  reader: RecordReader,
  job: Job,
  vehicle: Vehicle,
): Promise<RecordWrite[]> {
  const filter = { jobId: job.id };
  const [quotes, invoices, payments, inspections, scans] = await Promise.all([
    reader.findRecords('quotes', filter),
    reader.findRecords('invoices', filter),
    reader.findRecords('payments', filter),
    reader.findRecords('inspections', filter),
    reader.findRecords('garageScans', filter),
  ]);
  const customerId = vehicle.ownerId;
  const jobScopes = getJobScopes({ ...job, customerId });
  const billingScopes = getBillingScopes({ ...job, customerId });
  const jobChanges = { customerId, vehicleId: vehicle.id, readScopes: jobScopes };
  const getBillChanges = (bill: Quote | Invoice) => ({
    customerId,
    readScopes: bill.status === 'draft' ? bill.readScopes : billingScopes,
  });

  return [
    updateRecord('jobs', job, jobChanges),
    ...scans.map(scan => updateRecord('garageScans', scan, jobChanges)),
    ...quotes.map(quote => updateRecord('quotes', quote, getBillChanges(quote))),
    ...invoices.map(invoice => updateRecord('invoices', invoice, getBillChanges(invoice))),
    ...payments.map(payment => updateRecord('payments', payment, { readScopes: billingScopes })),
    ...inspections.map(inspection =>
      updateRecord('inspections', inspection, { readScopes: jobScopes }),
    ),
  ];
}

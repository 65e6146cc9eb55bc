import type { Invoice } from '../../domain/billing/invoice';
import type { Quote } from '../../domain/billing/quote';
import type { Job } from '../../domain/jobs/job';
import type { Payment } from '../../domain/payments/payment';
import { createRecord, type RecordWrite } from '../../domain/records/recordWrites';
import { parsePartsCsv } from '../../domain/stock/parsePartsCsv';
import { getPartId, type Part } from '../../domain/stock/part';
import { getKigaliDate, MS_PER_DAY } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';
import { generateJobs } from './generateJobs';
import { generatePartsCsv } from './generatePartsCsv';

export interface GarageSize {
  jobCount: number;
  partCount: number;
}

export const USUAL_GARAGE: GarageSize = { jobCount: 2000, partCount: 1000 };
export const LARGE_GARAGE: GarageSize = { jobCount: 20_000, partCount: 10_000 };

const JOBS_PER_DAY = 8;
/** The newest jobs are approved and not started; the next ones are completed and unpaid. */
const OPEN_JOB_COUNT = 40;
const UNPAID_JOB_COUNT = 10;

/** The records of one real completed job and one part, as the server wrote them. */
export interface GarageTemplate {
  job: Job;
  quote: Quote;
  invoice: Invoice;
  payment: Payment;
  part: Part;
}

function generateJobWrites(
  template: GarageTemplate,
  baseJob: Job,
  ageIndex: number,
): RecordWrite[] {
  const at = Math.round(Date.now() - (ageIndex / JOBS_PER_DAY) * MS_PER_DAY);
  const timeline = baseJob.timeline.map(event => ({ ...event, at }));
  const job = {
    ...baseJob,
    vehicleId: createId(),
    garageVehicleId: createId(),
    timeline,
    createdAt: at,
    completedAt: at,
  };
  const billFields = {
    jobId: job.id,
    customerName: job.customerName,
    plate: job.plate,
    issuedAt: at,
  };
  const quoteWrite: RecordWrite = {
    collection: 'quotes',
    record: { ...template.quote, ...billFields, id: createId() },
  };
  if (ageIndex < OPEN_JOB_COUNT) {
    return [
      {
        collection: 'jobs',
        record: { ...job, status: 'approved', timeline: timeline.slice(0, 3), completedAt: null },
      },
      quoteWrite,
    ];
  }

  const invoice = { ...template.invoice, ...billFields, id: createId(), number: job.number };
  const writes: RecordWrite[] = [{ collection: 'jobs', record: job }, quoteWrite];
  if (ageIndex < OPEN_JOB_COUNT + UNPAID_JOB_COUNT) {
    return [
      ...writes,
      { collection: 'invoices', record: { ...invoice, status: 'sent', paidAmount: 0 } },
    ];
  }
  const payment = {
    ...template.payment,
    id: createId(),
    jobId: job.id,
    invoiceId: invoice.id,
    at,
    date: getKigaliDate(at),
  };
  return [
    ...writes,
    { collection: 'invoices', record: invoice },
    { collection: 'payments', record: payment },
  ];
}

export function generatePartWrites(
  template: Part,
  partCount: number,
  getRandom: () => number,
): RecordWrite[] {
  const { parts } = parsePartsCsv(generatePartsCsv(getRandom, partCount, 'P'));
  return parts.map(({ sku, name, qty, reorderLevel, price }) =>
    createRecord('parts', {
      ...template,
      id: getPartId(template.businessId, sku),
      sku,
      name,
      qty,
      reorderLevel,
      price,
    }),
  );
}

export function generateGarageHistory(
  template: GarageTemplate,
  { jobCount, partCount }: GarageSize,
  getRandom: () => number,
): RecordWrite[] {
  return [
    ...generateJobs(template.job, jobCount, getRandom)
      .reverse()
      .flatMap((job, ageIndex) => generateJobWrites(template, job, ageIndex)),
    ...generatePartWrites(template.part, partCount, getRandom),
  ];
}

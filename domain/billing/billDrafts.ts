import type { CommandContext } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import { deleteRecord, type RecordWrite } from '../records/recordWrites';
import { getOwnerScope } from '../records/scopes';
import { buildBillFields } from './bill';
import type { Invoice } from './invoice';
import type { Pricing } from './pricing';
import type { Quote } from './quote';

/** A job has at most one draft quote and one draft invoice. */
export function findDraft<Draft extends Quote | Invoice>(bills: Draft[]): Draft | null {
  return bills.find(bill => bill.status === 'draft') ?? null;
}

/** Only the garage's owner can read a draft. */
export function buildDraftFields(context: CommandContext, job: Job, pricing: Pricing) {
  return {
    ...buildBillFields(context, job, pricing),
    readScopes: [getOwnerScope(job.businessId)],
    status: 'draft' as const,
  };
}

/** The bill that is sent is a new record, which replaces the draft. */
export function deleteDraft(
  collection: 'quotes' | 'invoices',
  bills: (Quote | Invoice)[],
): RecordWrite[] {
  const draft = findDraft(bills);
  return draft ? [deleteRecord(collection, draft)] : [];
}

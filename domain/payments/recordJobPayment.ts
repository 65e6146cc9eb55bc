import { defineCommand } from '../commands/defineCommand';
import { assertOwnerOrCustomer, getBillingScopes } from '../jobs/jobAccess';
import { idSchema } from '../records/fieldSchemas';
import { createPayment, paymentInputSchema } from './createPayment';
import { assertReferenceUnused } from './paymentReference';

const inputSchema = paymentInputSchema.extend({ jobId: idSchema });

/** Accepted in every job status, with or without an invoice, so money received is never rejected. */
export const recordJobPayment = defineCommand(inputSchema, async (input, context) => {
  let job = await context.getRecord('jobs', input.jobId);
  // A payment queued offline can arrive after its job was reopened.
  while (job.reopenedAsJobId) {
    job = await context.getRecord('jobs', job.reopenedAsJobId);
  }

  assertOwnerOrCustomer(context.actor, job);

  const subject = {
    businessId: job.businessId,
    jobId: job.id,
    orderId: null,
    payerName: job.customerName,
    readScopes: getBillingScopes(job),
  };
  const write = createPayment(context, subject, input);
  await assertReferenceUnused(context, write.record);
  return [write];
});

import { pricingSchema, type Pricing } from '../../../domain/billing/pricing';
import { createId } from '../../utils/createId';
import { Account } from '../account/Account';
import { discardChange } from '../account/discardChange';
import { findRejectedJobEntries } from './rejectedJobEntries';

/** Queues reopenJob, then discards the job's rejected changes that it supersedes. Returns the new job's id. */
export async function reopenCancelledJob(
  account: Account,
  jobId: string,
  pricing: Pricing,
): Promise<string> {
  const rejectedEntries = findRejectedJobEntries(account.outbox.queue.getEntries(), jobId);
  const newJobId = createId();

  await account.outbox.submitCommand('reopenJob', {
    ...pricingSchema.parse(pricing),
    jobId,
    newJobId,
    quoteId: createId(),
  });
  for (const entry of rejectedEntries) {
    await discardChange(account, entry);
  }
  return newJobId;
}

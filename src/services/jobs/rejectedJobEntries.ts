import { pricingSchema, type Pricing } from '../../../domain/billing/pricing';
import type { CommandEntry, OutboxEntry } from '../outbox/outboxEntry';

/** Returns the id of the job that a command changes, unless the command creates that job. */
export function getExistingJobId(entry: OutboxEntry): string | null {
  const jobId = entry.type === 'command' ? entry.input.jobId : null;
  return typeof jobId === 'string' && !entry.createdIds.includes(jobId) ? jobId : null;
}

export function findRejectedJobEntries(entries: OutboxEntry[], jobId: string): CommandEntry[] {
  return entries
    .filter(entry => entry.type === 'command')
    .filter(entry => entry.rejection && getExistingJobId(entry) === jobId);
}

/** Returns the lines of the last rejected quote or invoice: the only copy of what the user typed. */
export function findRejectedPricing(rejectedEntries: CommandEntry[]): Pricing | null {
  return (
    rejectedEntries.flatMap(entry => pricingSchema.safeParse(entry.input).data ?? []).at(-1) ?? null
  );
}

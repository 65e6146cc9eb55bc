import { mergePricings } from '../../../domain/billing/approvedPricing';
import { pricingSchema, type Pricing } from '../../../domain/billing/pricing';
import type { Quote } from '../../../domain/billing/quote';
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

/**
 * Returns the lines for a job that replaces a cancelled one: its quotes, with the rejected entries
 * applied over them, since those hold the only copy of what the user typed.
 */
export function getReopenedPricing(
  quotes: Quote[],
  rejectedEntries: CommandEntry[],
): Pricing | null {
  const isRetained = (quote: Quote) =>
    quote.supplementNumber === 0 || quote.status === 'accepted' || quote.status === 'sent';
  const pricingsByQuoteId = new Map<unknown, Pricing>(
    quotes.filter(isRetained).map(quote => [quote.id, quote]),
  );

  for (const { name, input } of rejectedEntries) {
    const pricing = pricingSchema.safeParse(input).data;
    if (!pricing) {
      continue;
    }
    // A first quote or an invoice covers the whole job.
    if (name !== 'sendSupplementaryQuote') {
      pricingsByQuoteId.clear();
    }
    pricingsByQuoteId.set(input.quoteId, pricing);
  }
  return mergePricings([...pricingsByQuoteId.values()]);
}

import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import { createRecord, updateRecord, type RecordWrite } from '../records/recordWrites';
import { buildBillFields } from './bill';
import type { Pricing } from './pricing';
import type { Quote } from './quote';

export function createQuote(
  context: CommandContext,
  job: Job,
  input: Pricing & { quoteId: string },
  supplementNumber = 0,
): RecordWrite {
  return createRecord('quotes', {
    ...buildBillFields(context, job, input),
    id: input.quoteId,
    supplementNumber,
    revision: 1,
    status: 'sent',
    approval: null,
    promisedAt: null,
  });
}

/** Sends the quote again as its next revision. An accepted quote is final. */
export function reviseQuote(
  context: CommandContext,
  job: Job,
  quote: Quote,
  pricing: Pricing,
): RecordWrite {
  if (quote.status === 'accepted') {
    throw new CommandError('quote_already_answered');
  }
  return updateRecord('quotes', quote, {
    ...buildBillFields(context, job, pricing),
    revision: quote.revision + 1,
    status: 'sent',
  });
}

/** Once a job is invoiced or completed, extra work can no longer be approved. */
export async function voidUnansweredQuotes(
  context: CommandContext,
  job: Job,
): Promise<RecordWrite[]> {
  const quotes = await context.findRecords('quotes', { jobId: job.id, status: 'sent' });
  return quotes.map(quote => updateRecord('quotes', quote, { status: 'void' }));
}

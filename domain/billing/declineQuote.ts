import { defineCommand } from '../commands/defineCommand';
import { appendJobEvent } from '../jobs/jobWrites';
import { updateRecord } from '../records/recordWrites';
import { loadAnswerableQuote, quoteAnswerSchema } from './quoteAnswer';

/** The job keeps its status, so the garage can revise the quote. */
export const declineQuote = defineCommand(quoteAnswerSchema, async (input, context) => {
  const { quote, job } = await loadAnswerableQuote(input, context);

  return [
    updateRecord('quotes', quote, { status: 'declined' }),
    appendJobEvent(context, job, quote.supplementNumber > 0 ? 'extra_declined' : 'quote_declined'),
  ];
});

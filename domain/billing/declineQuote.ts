import { defineCommand } from '../commands/defineCommand';
import { appendJobEvent } from '../jobs/jobWrites';
import { updateRecord } from '../records/recordWrites';
import { loadAnswerableQuote, quoteAnswerSchema } from './quoteAnswer';

/** The job stays quoted, so the garage can revise the quote. */
export const declineQuote = defineCommand(quoteAnswerSchema, async (input, context) => {
  const { quote, job } = await loadAnswerableQuote(input, context);

  return [
    updateRecord('quotes', quote, { status: 'declined' }),
    appendJobEvent(context, job, 'quote_declined'),
  ];
});

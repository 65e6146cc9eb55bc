import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { appendJobEvent, transitionJob } from '../jobs/jobWrites';
import { updateRecord } from '../records/recordWrites';
import { removePrices } from './pricing';
import { APPROVAL_CHANNELS } from './quote';
import { loadAnswerableQuote, quoteAnswerSchema } from './quoteAnswer';

const inputSchema = quoteAnswerSchema.extend({
  /** Required when the garage records the approval of a customer without an account. */
  channel: z.enum(APPROVAL_CHANNELS).optional(),
});

export const approveQuote = defineCommand(inputSchema, async (input, context) => {
  const { quote, job } = await loadAnswerableQuote(input, context);
  const channel = job.customerId ? 'app' : input.channel;

  if (!channel) {
    throw new CommandError('invalid_input', { field: 'channel' });
  }

  const workLines = [...job.workLines, ...removePrices(quote.lines)];
  return [
    updateRecord('quotes', quote, {
      status: 'accepted',
      approval: { channel, recordedBy: context.actor.id, at: context.occurredAt },
    }),
    quote.supplementNumber > 0
      ? appendJobEvent(context, job, 'extra_approved', { workLines })
      : transitionJob(context, job, 'approved', { workLines }),
  ];
});

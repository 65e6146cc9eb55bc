import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertJobNotCancelled, isApprovedOpenStatus } from '../jobs/jobStatus';
import { appendJobEvent } from '../jobs/jobWrites';
import { idSchema } from '../records/fieldSchemas';
import { findIssuedInvoice } from './invoice';
import { pricingSchema } from './pricing';
import { sortQuotes } from './quote';
import { createQuote, reviseQuote } from './quoteWrites';

const inputSchema = pricingSchema.extend({ jobId: idSchema, quoteId: idSchema });

/** Quotes extra work on an approved job, or revises the supplementary quote with this quoteId. */
export const sendSupplementaryQuote = defineCommand(inputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);
  const quotes = sortQuotes(await context.findRecords('quotes', { jobId: job.id }));
  const invoices = await context.findRecords('invoices', { jobId: job.id });

  assertBusinessOwner(context.actor, job.businessId);
  assertJobNotCancelled(job.status);
  if (!isApprovedOpenStatus(job.status)) {
    throw new CommandError('job_transition_invalid', { from: job.status });
  }
  if (findIssuedInvoice(invoices)) {
    throw new CommandError('invoice_exists');
  }
  if (quotes.some(quote => quote.status === 'sent' && quote.id !== input.quoteId)) {
    throw new CommandError('quote_awaiting_answer');
  }

  // One invoice covers every approved quote, so they all use the first quote's tax.
  const { taxRatePct, taxMode } = quotes[0] ?? input;
  const pricing = { ...input, taxRatePct, taxMode };
  const existingQuote = quotes.find(quote => quote.id === input.quoteId);
  return [
    existingQuote
      ? reviseQuote(context, job, existingQuote, pricing)
      : createQuote(context, job, pricing, quotes.length),
    appendJobEvent(context, job, 'extra_quoted'),
  ];
});

import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { billSchema, getBillSummary } from './bill';

/** How a customer without an account gave their approval. */
export const APPROVAL_CHANNELS = ['in_person', 'phone', 'message'] as const;
export type ApprovalChannel = (typeof APPROVAL_CHANNELS)[number];

export const quoteSchema = billSchema.extend({
  /** 0 for the job's first quote; from 1 for the supplementary quotes that add work to it. */
  supplementNumber: z.number().int().nonnegative().default(0),
  /** Incremented each time the quote is sent. An approval names the revision that it accepts. */
  revision: z.number().int().positive(),
  status: z.enum(['draft', 'sent', 'accepted', 'declined', 'void']),
  approval: z
    .object({
      channel: z.enum(['app', ...APPROVAL_CHANNELS]),
      /** The uid of the customer, or of the owner who recorded the approval. */
      recordedBy: idSchema,
      at: timestampSchema,
    })
    .nullable()
    .default(null),
  /** A draft's promised time. Sending the quote moves it to the job. */
  promisedAt: timestampSchema.nullable().default(null),
});
export type Quote = z.infer<typeof quoteSchema>;

/** Returns the quotes in the order in which they were first sent, without the draft. */
export function sortQuotes(quotes: Quote[]): Quote[] {
  return quotes
    .filter(quote => quote.status !== 'draft')
    .sort((first, second) => first.supplementNumber - second.supplementNumber);
}

/** Returns the quote that awaits an answer, or else the latest that is not void. */
export function findCurrentQuote(quotes: Quote[]): Quote | null {
  const activeQuotes = sortQuotes(quotes).filter(quote => quote.status !== 'void');
  return activeQuotes.find(quote => quote.status === 'sent') ?? activeQuotes.at(-1) ?? null;
}

export const quotesCollection = defineCollection({
  schema: quoteSchema,
  subscriberRoles: ['owner', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['jobId'],
  getSummary: (quote: Quote) => getBillSummary(quote),
});

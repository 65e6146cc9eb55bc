import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { billSchema, getBillSummary } from './bill';

export const quoteSchema = billSchema.extend({
  /** Incremented each time the quote is sent. An approval names the revision that it accepts. */
  revision: z.number().int().positive(),
  status: z.enum(['draft', 'sent', 'accepted', 'declined', 'void']),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quotesCollection = defineCollection({
  schema: quoteSchema,
  subscriberRoles: ['owner', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['jobId'],
  getSummary: (quote: Quote) => getBillSummary(quote),
});

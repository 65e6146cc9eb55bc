import type { Invoice } from './invoice';
import type { Pricing } from './pricing';
import { sortQuotes, type Quote } from './quote';

/** Joins the lines and adds the discounts, under the first pricing's tax. Returns null for none. */
export function mergePricings(pricings: Pricing[]): Pricing | null {
  const [firstPricing] = pricings;
  if (!firstPricing) {
    return null;
  }
  return {
    lines: pricings.flatMap(pricing => pricing.lines),
    discount: pricings.reduce((sum, pricing) => sum + pricing.discount, 0),
    taxRatePct: firstPricing.taxRatePct,
    taxMode: firstPricing.taxMode,
  };
}

function filterAcceptedQuotes(quotes: Quote[]): Quote[] {
  return sortQuotes(quotes).filter(quote => quote.status === 'accepted');
}

export function getApprovedPricing(quotes: Quote[]): Pricing | null {
  return mergePricings(filterAcceptedQuotes(quotes));
}

export function sumApprovedTotals(quotes: Quote[]): number {
  return filterAcceptedQuotes(quotes).reduce((sum, quote) => sum + quote.total, 0);
}

/** Returns what the job is expected to cost: its invoice, its approved quotes or its open quote. */
export function findExpectedTotal(invoice: Invoice | null, quotes: Quote[]): number | null {
  if (invoice) {
    return invoice.total;
  }
  if (filterAcceptedQuotes(quotes).length > 0) {
    return sumApprovedTotals(quotes);
  }
  return quotes.find(quote => quote.status === 'sent')?.total ?? null;
}

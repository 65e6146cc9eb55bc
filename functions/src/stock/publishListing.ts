import { buildListing } from '../../../domain/marketplace/listing';
import { deleteRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

export const publishListing = defineEffect('parts', async ({ before, after: part }, context) => {
  if (!part.isListed && !before?.isListed) {
    return [];
  }
  const business = await context.findRecord('businesses', part.businessId);
  // This read also loads a withdrawn listing's tombstone, whose version the new listing continues.
  const listing = before && (await context.findRecord('listings', part.id));

  if (part.isListed && !part.isArchived && business?.kind === 'retailer') {
    return [{ collection: 'listings', record: buildListing(part) }];
  }
  return listing ? [deleteRecord('listings', listing)] : [];
});

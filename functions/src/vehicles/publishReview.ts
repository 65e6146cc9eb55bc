import { createRecord, updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

/** Publishes a new review without its author, and adds it to the garage's rating. */
export const publishReview = defineEffect('reviews', async ({ before, after: review }, context) => {
  if (before) {
    return [];
  }
  const { id, businessId, rating, comment, createdAt } = review;
  const garage = await context.getRecord('businesses', businessId);
  // Ratings are integers, so rounding recovers their exact sum.
  const ratingSum = Math.round(garage.ratingAvg * garage.ratingCount) + rating;
  const ratingCount = garage.ratingCount + 1;

  return [
    createRecord('publicReviews', { id, businessId, rating, comment, createdAt, readScopes: [] }),
    updateRecord('businesses', garage, { ratingAvg: ratingSum / ratingCount, ratingCount }),
  ];
});

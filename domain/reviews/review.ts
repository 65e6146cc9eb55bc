import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { idSchema, noteSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

export const MAX_RATING = 5;

/** The projection that every signed-in user may read. It does not identify the customer. */
export const publicReviewSchema = syncedRecordSchema.extend({
  businessId: idSchema,
  rating: z.number().int().min(1).max(MAX_RATING),
  comment: noteSchema,
  createdAt: timestampSchema,
});
export type PublicReview = z.infer<typeof publicReviewSchema>;

export const reviewSchema = publicReviewSchema.extend({ jobId: idSchema, customerId: idSchema });

/** The id is derived from the job's, so a job has at most one review. */
export function getReviewId(jobId: string): string {
  return `review-${jobId}`;
}

export const reviewsCollection = defineCollection({
  schema: reviewSchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  getSummary: review => ({ text: `${review.rating}/${MAX_RATING} ${review.comment}` }),
});

export const publicReviewsCollection = defineCollection({
  schema: publicReviewSchema,
  subscriberRoles: [],
  isPublic: true,
  compositeIndexes: [{ businessId: 'ASCENDING', createdAt: 'DESCENDING' }],
});

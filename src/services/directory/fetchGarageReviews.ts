import { documentId, limit, orderBy, startAfter, where } from 'firebase/firestore/lite';
import type { PublicReview } from '../../../domain/reviews/review';
import { fetchRecords } from '../firebase/fetchRecords';
import { ServerConnection } from '../firebase/ServerConnection';

/** Returns the garage's reviews that are older than cursor, newest first. */
export function fetchGarageReviews(
  connection: ServerConnection,
  businessId: string,
  pageSize: number,
  cursor: PublicReview | null,
): Promise<PublicReview[]> {
  return fetchRecords(connection, 'publicReviews', [
    where('businessId', '==', businessId),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.createdAt, cursor.id)] : []),
    limit(pageSize),
  ]);
}

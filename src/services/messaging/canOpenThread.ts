import type { ThreadSubject } from '../../../domain/messaging/threadSubject';
import { LocalDatabase } from '../cache/LocalDatabase';

/** False when local data shows that uid is not a member, or would be the only one. */
export async function canOpenThread(
  database: LocalDatabase,
  subject: ThreadSubject,
  uid: string,
): Promise<boolean> {
  if ('orderId' in subject) {
    return (await database.findRecord('orders', subject.orderId))?.status !== 'draft';
  }
  if ('businessId' in subject) {
    return (await database.findRecord('businesses', subject.businessId))?.ownerId !== uid;
  }
  const job = await database.findRecord('jobs', subject.jobId);
  const business = job && (await database.findRecord('businesses', job.businessId));
  const partyIds = [job?.customerId, job?.mechanicProfileId];
  return business?.ownerId === uid ? partyIds.some(id => id && id !== uid) : partyIds.includes(uid);
}

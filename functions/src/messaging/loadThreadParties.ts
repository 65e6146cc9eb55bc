import { isBusinessStaff } from '../../../domain/commands/authorization';
import type { Job } from '../../../domain/jobs/job';
import type { Thread } from '../../../domain/messaging/thread';
import type { ThreadSubject } from '../../../domain/messaging/threadSubject';
import type { RecordReader } from '../../../domain/records/RecordReader';

type ThreadParties = Pick<Thread, 'businessOwnerId' | 'assigneeId'>;

/** A closed job keeps mechanicProfileId after the mechanic has left the garage. */
async function findEmployedMechanicId(reader: RecordReader, job: Job): Promise<string | null> {
  const profile = job.mechanicProfileId
    ? await reader.findRecord('profiles', job.mechanicProfileId)
    : null;
  return profile && isBusinessStaff(profile, job.businessId) ? profile.id : null;
}

/** Returns the members on the business's side of a thread. */
export async function loadThreadParties(
  reader: RecordReader,
  subject: ThreadSubject,
): Promise<ThreadParties> {
  async function findOwnerId(businessId: string) {
    return (await reader.findRecord('businesses', businessId))?.ownerId ?? null;
  }

  if ('jobId' in subject) {
    const job = await reader.getRecord('jobs', subject.jobId);
    return {
      businessOwnerId: await findOwnerId(job.businessId),
      assigneeId: await findEmployedMechanicId(reader, job),
    };
  }
  if ('orderId' in subject) {
    const order = await reader.getRecord('orders', subject.orderId);
    return { businessOwnerId: await findOwnerId(order.retailerId), assigneeId: order.driverId };
  }
  return { businessOwnerId: await findOwnerId(subject.businessId), assigneeId: null };
}

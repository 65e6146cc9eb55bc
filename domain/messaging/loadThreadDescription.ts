import type { Profile } from '../account/profile';
import type { RecordReader } from '../records/RecordReader';
import type { Thread } from './thread';
import type { ThreadSubject } from './threadSubject';

type ThreadDescription = Pick<
  Thread,
  'topic' | 'businessName' | 'businessPhone' | 'customerId' | 'customerName' | 'customerPhone'
>;

/** Returns null when reader cannot read the subject's job or order. */
export async function loadThreadDescription(
  reader: RecordReader,
  subject: ThreadSubject,
  actor: Profile,
): Promise<ThreadDescription | null> {
  if ('jobId' in subject) {
    const job = await reader.findRecord('jobs', subject.jobId);
    return (
      job && {
        topic: `${job.plate} · ${job.description}`,
        businessName: job.businessName,
        businessPhone: job.businessPhone,
        customerId: job.customerId,
        customerName: job.customerName,
        customerPhone: job.customerPhone,
      }
    );
  }
  if ('orderId' in subject) {
    const order = await reader.findRecord('orders', subject.orderId);
    const garage = order?.garageId ? await reader.findRecord('businesses', order.garageId) : null;
    return (
      order && {
        topic: order.lines
          .slice(0, 3)
          .map(line => line.name)
          .join(', '),
        businessName: order.retailer.name,
        businessPhone: order.retailer.phone,
        customerId: garage?.ownerId ?? order.customerId,
        customerName: order.buyer.name,
        customerPhone: order.buyer.phone,
      }
    );
  }
  const business = await reader.findRecord('businesses', subject.businessId);
  return {
    topic: '',
    businessName: business?.name ?? subject.businessName ?? '',
    businessPhone: business?.phone ?? '',
    customerId: actor.id,
    customerName: actor.name,
    customerPhone: '',
  };
}

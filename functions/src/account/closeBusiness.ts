import type { Business } from '../../../domain/business/business';
import { CommandError } from '../../../domain/commands/CommandError';
import { findOpenJobs } from '../../../domain/jobs/findOpenJobs';
import { OPEN_ORDER_STATUSES } from '../../../domain/orders/orderStatus';
import { updateRecord } from '../../../domain/records/recordWrites';
import type { ServerContext } from '../commands/ServerContext';
import { deactivateMember } from '../garage/deactivateMember';

async function countOpenWork(context: ServerContext, { id, kind }: Business): Promise<number> {
  const orderFilter = kind === 'garage' ? { garageId: id } : { retailerId: id };
  const recordLists = await Promise.all([
    findOpenJobs(context, { businessId: id }),
    ...OPEN_ORDER_STATUSES.map(status => context.findRecords('orders', { ...orderFilter, status })),
  ]);
  return recordLists.flat().length;
}

/** Deactivates the staff. The owner keeps their scopes, so reopening restores every record. */
export async function closeBusiness(context: ServerContext, business: Business): Promise<void> {
  const openCount = await countOpenWork(context, business);
  if (openCount > 0) {
    throw new CommandError('business_has_open_work', { businessName: business.name, openCount });
  }
  for (const member of await context.findRecords('staffMembers', { businessId: business.id })) {
    context.stageWrites(await deactivateMember(member, context));
  }
  context.stageWrites([updateRecord('businesses', business, { isClosed: true })]);
}

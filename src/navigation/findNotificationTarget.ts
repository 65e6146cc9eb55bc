import type { NavigationProp } from '@react-navigation/native';
import { ROLES, VEHICLE_OWNER_ROLES, type Role } from '../../domain/account/roles';
import type { PushMessage } from '../platform/push';
import { Account } from '../services/account/Account';
import type { RouteParams } from './routes';

/** A notification record has these fields, and a local notification carries them as its data. */
export type NotificationSubject = Partial<Omit<PushMessage, 'parameters'>>;

export interface NotificationTarget {
  /** The roles in which the screen makes sense, in order of preference. */
  roles: readonly Role[];
  openScreen(navigation: Pick<NavigationProp<RouteParams>, 'navigate'>): void;
}

async function findJobRoles({ id, database }: Account, jobId: string): Promise<readonly Role[]> {
  const job = await database.findRecord('jobs', jobId);
  const business = job && (await database.findRecord('businesses', job.businessId));
  if (business?.ownerId === id) {
    return ['owner'];
  }
  if (!job) {
    return ROLES;
  }
  return job.customerId === id ? VEHICLE_OWNER_ROLES : ['mechanic'];
}

async function findOrderRoles(
  { id, database }: Account,
  orderId: string,
): Promise<readonly Role[]> {
  const order = await database.findRecord('orders', orderId);
  if (!order) {
    return ROLES;
  }
  if (await database.findRecord('businesses', order.retailerId)) {
    return ['retailer'];
  }
  return order.customerId === id ? VEHICLE_OWNER_ROLES : ['owner'];
}

/** Returns null for a collection without a screen, or a subject that this phone does not hold. */
export async function findNotificationTarget(
  account: Account,
  { type, subjectCollection, subjectId }: NotificationSubject,
): Promise<NotificationTarget | null> {
  const { database } = account;
  if (!subjectId) {
    return null;
  }

  switch (subjectCollection) {
    case 'documents':
      return {
        roles: VEHICLE_OWNER_ROLES,
        openScreen: ({ navigate }) => navigate('DocumentDetail', { documentId: subjectId }),
      };
    case 'vehicles':
      return {
        roles: VEHICLE_OWNER_ROLES,
        openScreen: ({ navigate }) =>
          navigate('VehicleDetail', { vehicleId: subjectId, tab: 'health' }),
      };
    case 'jobs':
      return {
        roles: await findJobRoles(account, subjectId),
        openScreen: ({ navigate }) => navigate('JobDetail', { jobId: subjectId }),
      };
    case 'orders':
      return {
        roles: await findOrderRoles(account, subjectId),
        openScreen: ({ navigate }) => navigate('Order', { orderId: subjectId }),
      };
    case 'payments': {
      const payment = await database.findRecord('payments', subjectId);
      return findNotificationTarget(account, {
        subjectCollection: payment?.jobId ? 'jobs' : 'orders',
        subjectId: payment?.jobId ?? payment?.orderId ?? undefined,
      });
    }
    case 'parts': {
      const part = await database.findRecord('parts', subjectId);
      const business = part && (await database.findRecord('businesses', part.businessId));
      return {
        roles: [business?.kind === 'retailer' ? 'retailer' : 'owner'],
        openScreen: ({ navigate }) => navigate('PartDetail', { partId: subjectId }),
      };
    }
    case 'threads': {
      const thread = await database.findRecord('threads', subjectId);
      return (
        thread && {
          roles: ROLES,
          openScreen: ({ navigate }) => navigate('Thread', { subject: thread.subject }),
        }
      );
    }
    case 'staffMembers':
      return { roles: ['owner'], openScreen: ({ navigate }) => navigate('Staff') };
    case 'offers':
      return {
        roles: ['driver'],
        openScreen: ({ navigate }) => navigate('Tabs', { screen: 'Home' }, { pop: true }),
      };
    case 'settlements':
      return {
        roles: [type === 'settlement_requested' ? 'retailer' : 'driver'],
        openScreen: ({ navigate }) => navigate('Settlement', { settlementId: subjectId }),
      };
    default:
      return null;
  }
}

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  increment,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import type { NotificationRecord } from '../../domain/notifications/notification';
import { LocalDatabase } from '../../src/services/cache/LocalDatabase';
import { createId } from '../../src/utils/createId';
import { sortDescending } from '../../src/utils/sortDescending';
import { EMULATOR_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../emulators/ports';
import type { SeedContext } from './SeedContext';

const UNREAD_COUNT = 3;

async function findEventTime(
  database: LocalDatabase,
  { type, subjectCollection, subjectId }: NotificationRecord,
): Promise<number | undefined> {
  switch (subjectCollection) {
    case 'jobs': {
      const job = await database.findRecord('jobs', subjectId);
      return job?.timeline.find(event => `job_${event.type}` === type)?.at ?? job?.createdAt;
    }
    case 'orders': {
      const order = await database.findRecord('orders', subjectId);
      return (
        order?.timeline.find(event => `order_${event.status}` === type) ?? order?.timeline.at(-1)
      )?.at;
    }
    case 'payments':
      return (await database.findRecord('payments', subjectId))?.at;
    case 'settlements': {
      const settlement = await database.findRecord('settlements', subjectId);
      return settlement?.paidAt ?? settlement?.requestedAt;
    }
    default:
      return undefined;
  }
}

/**
 * The server dates a notification with its own clock, and no command changes that date. This moves
 * each one to the time of its seeded event, and leaves an account's newest UNREAD_COUNT unread.
 */
export async function backdateNotifications({ clients }: SeedContext): Promise<void> {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, createId());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts().firestore, {
    mockUserToken: 'owner',
  });

  for (const {
    account: { database },
  } of Object.values(clients)) {
    const entries = await Promise.all(
      (await database.queryRecords('notifications')).map(async notification => ({
        id: notification.id,
        createdAt: (await findEventTime(database, notification)) ?? notification.createdAt,
      })),
    );
    const batch = writeBatch(firestore);
    sortDescending(entries, entry => entry.createdAt).forEach(({ id, createdAt }, index) =>
      batch.update(doc(firestore, 'notifications', id), {
        createdAt,
        readAt: index < UNREAD_COUNT ? null : createdAt,
        version: increment(1),
        updatedAt: serverTimestamp(),
      }),
    );
    await batch.commit();
  }
  await deleteApp(app);
}

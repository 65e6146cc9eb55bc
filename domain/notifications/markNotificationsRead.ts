import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { LIMITS } from '../limits';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';

const inputSchema = z.object({ ids: z.array(idSchema).min(1).max(LIMITS.inboxSize) });

/** A notification has one reader, so the scoped read is the authorisation. */
export const markNotificationsRead = defineCommand(inputSchema, async ({ ids }, context) => {
  const notifications = await Promise.all(ids.map(id => context.findRecord('notifications', id)));

  return notifications.flatMap(notification =>
    notification?.readAt === null
      ? [updateRecord('notifications', notification, { readAt: context.occurredAt })]
      : [],
  );
});

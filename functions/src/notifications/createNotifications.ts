import { randomUUID } from 'node:crypto';
import type { NotificationRecord } from '../../../domain/notifications/notification';
import { createRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import type { ServerContext } from '../commands/ServerContext';

interface NotificationContent extends Pick<
  NotificationRecord,
  'type' | 'parameters' | 'subjectId'
> {
  subjectCollection: CollectionName;
}

export function createNotification(
  context: ServerContext,
  recipientScope: string,
  content: NotificationContent,
): RecordWrite {
  return createRecord('notifications', {
    ...content,
    id: randomUUID(),
    readScopes: [recipientScope],
    actorId: context.actor.id,
    createdAt: Date.now(),
    readAt: null,
  });
}

/**
 * Creates one notification per recipient, except for the actor. Each recipient scope must be held by
 * one account: a user scope or an owner scope.
 */
export function createNotifications(
  context: ServerContext,
  recipientScopes: string[],
  content: NotificationContent,
): RecordWrite[] {
  return recipientScopes
    .filter(scope => !context.actor.grantedScopes.includes(scope))
    .map(scope => createNotification(context, scope, content));
}

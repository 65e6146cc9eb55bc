import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand, type CommandContext } from '../commands/defineCommand';
import { createRecord, type TypedRecordWrite } from '../records/recordWrites';
import { getUserScope } from '../records/scopes';
import { loadThreadDescription } from './loadThreadDescription';
import { getThreadId, threadSubjectSchema, type ThreadSubject } from './threadSubject';

/** Has the actor as its only member. A server effect sets the real members, or rejects it. */
export async function createProvisionalThread(
  context: Omit<CommandContext, 'commandId'>,
  subject: ThreadSubject,
): Promise<TypedRecordWrite<'threads'>> {
  const { actor, occurredAt } = context;
  const scopes = [getUserScope(actor.id)];

  return createRecord('threads', {
    id: getThreadId(subject, actor.id),
    subject:
      'businessId' in subject ? { businessId: subject.businessId, customerId: actor.id } : subject,
    topic: '',
    businessName: '',
    businessPhone: '',
    customerId: null,
    customerName: '',
    customerPhone: '',
    ...(await loadThreadDescription(context, subject, actor)),
    businessOwnerId: null,
    assigneeId: null,
    memberIds: [actor.id],
    allMemberIds: [],
    memberScopes: scopes,
    readScopes: scopes,
    members: [{ id: actor.id, name: actor.name, joinedAt: occurredAt, keys: [] }],
    createdAt: occurredAt,
  });
}

export const openThread = defineCommand(
  z.object({ subject: threadSubjectSchema }),
  async ({ subject }, context) => {
    const threadId = getThreadId(subject, context.actor.id);
    if (await context.findRecord('threads', threadId)) {
      return [];
    }
    // Only the customer starts a direct thread.
    if ('businessId' in subject && subject.customerId && subject.customerId !== context.actor.id) {
      throw new CommandError('thread_membership_required', { threadId });
    }

    return [await createProvisionalThread(context, subject)];
  },
);

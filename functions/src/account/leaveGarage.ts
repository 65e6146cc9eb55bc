import { getOwnerScope } from '../../../domain/records/scopes';
import type { ServerContext } from '../commands/ServerContext';
import { deactivateMember } from '../garage/deactivateMember';
import { createNotification } from '../notifications/createNotifications';

/** Ends the actor's employment as a mechanic, and notifies the garage's owner. */
export async function leaveGarage(context: ServerContext): Promise<void> {
  for (const member of await context.findRecords('staffMembers', { profileId: context.actor.id })) {
    context.stageWrites([
      ...(await deactivateMember(member, context)),
      createNotification(context, getOwnerScope(member.businessId), {
        type: 'staff_left',
        parameters: { senderName: member.name },
        subjectCollection: 'staffMembers',
        subjectId: member.id,
      }),
    ]);
  }
}

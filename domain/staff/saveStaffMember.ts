import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { createRecord, updateRecord } from '../records/recordWrites';
import { refreshAssignedJobs } from './refreshAssignedJobs';
import { getStaffRecordScopes, staffMemberSchema } from './staffMember';

const inputSchema = staffMemberSchema.pick({ id: true, businessId: true, name: true, title: true });

/** Adds a staff member by name, or changes a member's name and title. */
export const saveStaffMember = defineCommand(inputSchema, async (input, context) => {
  const member = await context.findRecord('staffMembers', input.id);

  assertBusinessOwner(context.actor, (member ?? input).businessId);

  if (!member) {
    const readScopes = getStaffRecordScopes(input);
    return [createRecord('staffMembers', { ...input, readScopes, profileId: null, active: true })];
  }
  const write = updateRecord('staffMembers', member, { name: input.name, title: input.title });
  return [write, ...(await refreshAssignedJobs(context, write.record))];
});

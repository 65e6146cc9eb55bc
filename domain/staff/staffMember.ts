import { z } from 'zod';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { idSchema, nameSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { getOwnerScope, getStaffScope } from '../records/scopes';

export const staffMemberSchema = syncedRecordSchema.extend({
  businessId: idSchema,
  /** The uid of the account that redeemed an invite; null without one, and after deactivation. */
  profileId: idSchema.nullable(),
  name: nameSchema,
  title: z.string().trim().max(LIMITS.nameLength),
  active: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** Held by one mechanic while employed. Unlike a user scope, it can be revoked. */
export function getMemberScope(staffId: string): string {
  return `member:${staffId}`;
}

/** Readers of a staff record and its shifts: the owner and that member. */
export function getStaffRecordScopes(member: Pick<StaffMember, 'id' | 'businessId'>): string[] {
  return [getOwnerScope(member.businessId), getMemberScope(member.id)];
}

/** The scopes that employment grants to the member's account. */
export function getEmploymentScopes(member: StaffMember): string[] {
  return [getStaffScope(member.businessId), getMemberScope(member.id)];
}

export function getJobMechanicFields(
  member: Pick<StaffMember, 'id' | 'name' | 'profileId'> | null,
) {
  return {
    mechanicId: member?.id ?? null,
    mechanicName: member?.name ?? null,
    mechanicProfileId: member?.profileId ?? null,
  };
}

export const staffMembersCollection = defineCollection({
  schema: staffMemberSchema,
  subscriberRoles: ['owner', 'mechanic'],
  getSummary: member => ({ text: member.name }),
});

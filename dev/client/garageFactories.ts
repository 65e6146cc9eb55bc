import type { CommandInput } from '../../domain/registry/commands';
import { createId } from '../../src/utils/createId';
import { HeadlessClient } from './HeadlessClient';

type WalkInInput = CommandInput<'createWalkInJob'>;

export function createWalkInInput(
  businessId: string,
  overrides: Partial<WalkInInput> = {},
): WalkInInput {
  return {
    jobId: createId(),
    businessId,
    customer: { id: createId(), name: 'Jean Bosco Ndayisaba', phone: '+250788000301' },
    vehicle: { id: createId(), type: 'car', make: 'Toyota', model: 'Carina E', plate: 'RAB 204 D' },
    description: 'Oil service',
    ...overrides,
  };
}

/** Adds a staff member by name, and returns their id. */
export async function addStaffMember(
  owner: HeadlessClient,
  businessId: string,
  name: string,
  title = 'Mechanic',
): Promise<string> {
  const id = createId();
  await owner.runCommand('saveStaffMember', { id, businessId, name, title });
  return id;
}

/** Links the mechanic's account to the staff member through an invite, and returns the used code. */
export async function inviteMechanic(
  owner: HeadlessClient,
  mechanic: HeadlessClient,
  staffId: string,
): Promise<string> {
  const { code } = await owner.account.callFunction('createStaffInvite', { staffId });
  await mechanic.account.callFunction('joinGarage', { code });
  await mechanic.waitForDownload();
  return code;
}

import './connectAdminSdk';
import * as functions from '../../functions/src';
import { createId } from '../../src/utils/createId';
import { createActor } from './jobFixtures';
import { seedServerRecord } from './rulesActors';

/** Stores a profile that has no phone and no Auth user, and returns its uid. */
export function seedProfile(roles, businessScopes = []) {
  const profile = createActor(createId(), 'Patrick Mugisha', businessScopes);
  return seedServerRecord('profiles', { ...profile, roles, updatedAt: new Date() });
}

/** Runs a callable in this process, where the emulator would start a process per concurrent request. */
export function runCallable(uid, name, data) {
  return functions[name].run({ data, auth: { uid, token: { auth_time: Date.now() / 1000 } } });
}

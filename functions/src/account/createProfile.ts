import { parseInput } from '../../../domain/commands/parseInput';
import type { CallableResponse } from '../../../domain/commands/protocol';
import { createRecord } from '../../../domain/records/recordWrites';
import { getUserScope } from '../../../domain/records/scopes';
import { callables } from '../../../domain/registry/callables';
import { defineAuthenticatedCallable } from '../commands/defineCallable';
import { runRecordTransaction } from '../database/runRecordTransaction';

/** Idempotent: a retry after a lost response returns the existing profile. */
export const createProfile = defineAuthenticatedCallable(
  async (data, uid): Promise<CallableResponse<null>> => {
    const input = parseInput(callables.createProfile.inputSchema, data);

    return runRecordTransaction(async transaction => {
      const existingProfile = await transaction.loadRecord('profiles', uid);
      if (existingProfile) {
        return { output: null, writes: [{ collection: 'profiles', record: existingProfile }] };
      }

      const write = createRecord('profiles', {
        ...input,
        id: uid,
        authId: uid,
        roles: [...new Set(input.roles)],
        readScopes: [getUserScope(uid)],
        grantedScopes: [getUserScope(uid)],
        staffIds: [],
        biometricOn: false,
        publicKey: null,
        createdAt: Date.now(),
      });
      transaction.stageWrites([write]);
      return { output: null, writes: [write] };
    });
  },
);

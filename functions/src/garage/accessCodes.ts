import { createHash, randomInt } from 'node:crypto';
import {
  ACCESS_CODE_ALPHABET,
  ACCESS_CODE_LENGTH,
  type AccessCode,
  type IssuedCode,
} from '../../../domain/business/accessCode';
import { CommandError } from '../../../domain/commands/CommandError';
import { createRecord, deleteRecord } from '../../../domain/records/recordWrites';
import { MS_PER_DAY } from '../../../domain/time/kigaliTime';
import type { ServerContext } from '../commands/ServerContext';
import { withGuessLimit } from './withGuessLimit';

const LIFETIME_MS_BY_KIND: Record<AccessCode['kind'], number> = {
  staff_invite: 2 * MS_PER_DAY,
  vehicle_claim: 7 * MS_PER_DAY,
};

function hashAccessCode(kind: AccessCode['kind'], code: string): string {
  return createHash('sha256').update(`${kind}:${code}`).digest('hex');
}

/** Issues a code for the subject, and revokes the subject's earlier codes. */
export async function issueAccessCode(
  context: ServerContext,
  kind: AccessCode['kind'],
  subjectId: string,
): Promise<IssuedCode> {
  const earlierCodes = await context.findRecords('accessCodes', { kind, subjectId });
  const code = Array.from({ length: ACCESS_CODE_LENGTH }, () =>
    ACCESS_CODE_ALPHABET.charAt(randomInt(ACCESS_CODE_ALPHABET.length)),
  ).join('');
  const expiresAt = Date.now() + LIFETIME_MS_BY_KIND[kind];

  context.stageWrites([
    ...earlierCodes.map(earlierCode => deleteRecord('accessCodes', earlierCode)),
    createRecord('accessCodes', {
      id: hashAccessCode(kind, code),
      readScopes: [],
      kind,
      subjectId,
      expiresAt,
      redeemedBy: null,
    }),
  ]);
  return { code, expiresAt };
}

/**
 * Returns the record of a valid code, under the actor's guess limit. A code that the actor has
 * redeemed is returned too, so that the caller can answer a retry after a lost response.
 */
export function verifyAccessCode(
  context: ServerContext,
  kind: AccessCode['kind'],
  code: string,
): Promise<AccessCode> {
  return withGuessLimit(`${context.actor.id}_${kind}`, async () => {
    const accessCode = await context.findRecord('accessCodes', hashAccessCode(kind, code));
    if (!accessCode || (accessCode.redeemedBy && accessCode.redeemedBy !== context.actor.id)) {
      throw new CommandError('access_code_invalid');
    }
    if (accessCode.expiresAt <= Date.now()) {
      throw new CommandError('access_code_expired');
    }
    return accessCode;
  });
}

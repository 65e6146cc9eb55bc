import { randomUUID } from 'node:crypto';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { CommandError } from '../../../domain/commands/CommandError';
import { parseInput } from '../../../domain/commands/parseInput';
import type { CallableResponse } from '../../../domain/commands/protocol';
import { runRecordTransaction } from '../database/runRecordTransaction';
import { applyEffects } from '../effects/applyEffects';
import { FUNCTIONS_REGION } from '../region';
import { filterReadableWrites, loadActor } from './loadActor';
import { createServerContext, type ServerContext } from './ServerContext';

/** Rejects a signed-out caller, and sends a CommandError as the details of an HttpsError. */
export function defineAuthenticatedCallable<Output>(
  handleRequest: (data: unknown, uid: string, signedInAt: number) => Promise<Output>,
) {
  return onCall({ region: FUNCTIONS_REGION }, async request => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'request.auth is missing');
    }
    try {
      return await handleRequest(
        request.data,
        request.auth.uid,
        request.auth.token.auth_time * 1000,
      );
    } catch (error) {
      if (error instanceof CommandError) {
        throw new HttpsError('failed-precondition', error.message, error.toRejection());
      }
      throw error;
    }
  });
}

/**
 * Defines an online-only action. handleInput runs in a transaction, must authorise the actor
 * itself, and writes through context.stageWrites. Effects run on the staged records.
 */
export function defineCallable<InputSchema extends z.ZodType, Output>(
  contract: { inputSchema: InputSchema; outputSchema: z.ZodType<Output> },
  handleInput: (input: z.output<InputSchema>, context: ServerContext) => Promise<Output>,
) {
  return defineAuthenticatedCallable(async (data, uid): Promise<CallableResponse<Output>> => {
    const input = parseInput(contract.inputSchema, data);

    return runRecordTransaction(async transaction => {
      const actor = await loadActor(transaction, uid);
      const context = createServerContext(transaction, {
        actor,
        commandId: randomUUID(),
        occurredAt: Date.now(),
      });
      const output = await handleInput(input, context);
      await applyEffects(transaction, context);

      // handleInput can change the caller's scopes.
      const updatedActor = await context.getRecord('profiles', uid);
      return { output, writes: filterReadableWrites(updatedActor, transaction.iterateWrites()) };
    });
  });
}

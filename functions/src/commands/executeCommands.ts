import { HttpsError } from 'firebase-functions/https';
import { parseInput } from '../../../domain/commands/parseInput';
import { commandBatchSchema, type MutationResult } from '../../../domain/commands/protocol';
import { defineAuthenticatedCallable } from './defineCallable';
import { handleCommandRequest } from './handleCommandRequest';

/** Executes a batch in order, one transaction per command. A rejection does not stop the batch. */
export const executeCommands = defineAuthenticatedCallable(async (data, uid) => {
  const batch = parseInput(commandBatchSchema, data);
  if (batch.accountId !== uid) {
    throw new HttpsError('unauthenticated', 'accountId does not equal request.auth.uid');
  }

  const results: MutationResult[] = [];
  for (const request of batch.requests) {
    results.push(await handleCommandRequest(uid, request));
  }
  return results;
});

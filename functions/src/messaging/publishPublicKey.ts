import { updateRecord } from '../../../domain/records/recordWrites';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';

/** The refreshProfileThreads effect copies the key to the caller's threads. */
export const publishPublicKey = defineCallable(
  callables.publishPublicKey,
  async ({ publicKey }, context) => {
    if (context.actor.publicKey !== publicKey) {
      context.stageWrites([updateRecord('profiles', context.actor, { publicKey })]);
    }
    return null;
  },
);

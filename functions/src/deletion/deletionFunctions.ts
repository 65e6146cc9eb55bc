import { HttpsError } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { region } from 'firebase-functions/v1';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import { defineAuthenticatedCallable } from '../commands/defineCallable';
import { getDatabase } from '../database/getDatabase';
import { FUNCTIONS_REGION } from '../region';
import { continueAccountDeletion } from './continueAccountDeletion';
import { deleteAuthUser } from './deleteAuthUser';
import { startAccountDeletion } from './startAccountDeletion';

const MAX_SIGN_IN_AGE_MS = 5 * MS_PER_MINUTE;
const TIMEOUT_SECONDS = 540;
/** Leaves time for the transaction in progress to commit before TIMEOUT_SECONDS. */
const WORK_DURATION_MS = 7 * MS_PER_MINUTE;

function continueUntilDeadline(uid: string): Promise<void> {
  const deadline = Date.now() + WORK_DURATION_MS;
  return continueAccountDeletion(uid, () => Date.now() > deadline);
}

/** Requires a token from a sign-in of the last five minutes, which proves the password. */
export const deleteAccount = defineAuthenticatedCallable(async (_data, uid, signedInAt) => {
  if (Date.now() - signedInAt > MAX_SIGN_IN_AGE_MS) {
    throw new HttpsError('unauthenticated', `auth_time is older than ${MAX_SIGN_IN_AGE_MS} ms`);
  }
  await startAccountDeletion(uid);
  await deleteAuthUser(uid);
  return null;
});

/** Follows deleteAccount, and also an operator's deletion of the user in the console. */
export const deleteAccountData = region(FUNCTIONS_REGION)
  .runWith({ timeoutSeconds: TIMEOUT_SECONDS, failurePolicy: true })
  .auth.user()
  .onDelete(async ({ uid }) => {
    await startAccountDeletion(uid);
    await continueUntilDeadline(uid);
  });

export const resumeAccountDeletions = onSchedule(
  { region: FUNCTIONS_REGION, schedule: 'every 60 minutes', timeoutSeconds: TIMEOUT_SECONDS },
  async () => {
    const deletions = await getDatabase()
      .collection('accountDeletions')
      .where('requestedAt', '<', Date.now() - TIMEOUT_SECONDS * 1000)
      .select()
      .get();
    const results = await Promise.allSettled(
      deletions.docs.map(({ id }) => continueUntilDeadline(id)),
    );
    const errors = results.flatMap(result => (result.status === 'rejected' ? [result.reason] : []));
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `${errors.length} of ${results.length} account deletions failed`,
      );
    }
  },
);

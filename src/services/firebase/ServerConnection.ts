import { FirebaseError } from 'firebase/app';
import type { User } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { CommandError, rejectionSchema } from '../../../domain/commands/CommandError';
import { withTimeout } from '../../utils/withTimeout';
import type { FirebaseClient } from './createFirebaseClient';

const REQUEST_TIMEOUT_MS = 30_000;

/** Sends requests on behalf of one account. */
export class ServerConnection {
  constructor(
    readonly firebase: FirebaseClient,
    readonly accountId: string,
  ) {}

  /** Runs request under a timeout, and only while accountId is the signed-in user. */
  sendRequest<Result>(
    request: (user: User) => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    return withTimeout(this.getSignedInUser().then(request), timeoutMs);
  }

  /** Throws a CommandError when the server rejects the input. */
  async callFunction<Output>(name: string, input: unknown): Promise<Output> {
    const callable = httpsCallable<unknown, Output>(this.firebase.functions, name);
    try {
      return (await this.sendRequest(() => callable(input))).data;
    } catch (error) {
      const rejection = rejectionSchema.safeParse((error as { details?: unknown }).details).data;
      throw rejection ? new CommandError(rejection.code, rejection.parameters) : error;
    }
  }

  private async getSignedInUser(): Promise<User> {
    const { auth } = this.firebase;
    await auth.authStateReady();
    if (auth.currentUser?.uid !== this.accountId) {
      throw new FirebaseError('unauthenticated', 'auth.currentUser.uid does not equal accountId');
    }
    return auth.currentUser;
  }
}

import { CommandError } from '../../../domain/commands/CommandError';
import { LIMITS } from '../../../domain/limits';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import { getDatabase } from '../database/getDatabase';

const GUESS_WINDOW_MS = LIMITS.guessWindowMinutes * MS_PER_MINUTE;

/** It has no readScopes, so the rules let no client read it. */
interface GuessCounter {
  guessCount: number;
  windowEndsAt: number;
}

/** Uses its own transaction, because a wrong guess rolls back the caller's. */
function adjustGuessCount(limitKey: string, delta: 1 | -1): Promise<void> {
  const reference = getDatabase().doc(`guessCounters/${limitKey}`);

  return getDatabase().runTransaction(async transaction => {
    const storedCounter = (await transaction.get(reference)).data() as GuessCounter | undefined;
    const { guessCount, windowEndsAt } =
      storedCounter && storedCounter.windowEndsAt > Date.now()
        ? storedCounter
        : { guessCount: 0, windowEndsAt: Date.now() + GUESS_WINDOW_MS };

    if (guessCount + delta > LIMITS.guessCount) {
      const minutes = Math.ceil((windowEndsAt - Date.now()) / MS_PER_MINUTE);
      throw new CommandError('too_many_guesses', { minutes });
    }
    transaction.set(reference, {
      guessCount: Math.max(0, guessCount + delta),
      windowEndsAt,
    } satisfies GuessCounter);
  });
}

/**
 * Runs verifyGuess, which throws for a wrong guess, unless limitKey has used its guesses for the
 * window. The guess is counted first and refunded on success, so concurrent requests share the limit.
 */
export async function withGuessLimit<Result>(
  limitKey: string,
  verifyGuess: () => Promise<Result>,
): Promise<Result> {
  await adjustGuessCount(limitKey, 1);
  const result = await verifyGuess();
  await adjustGuessCount(limitKey, -1);
  return result;
}

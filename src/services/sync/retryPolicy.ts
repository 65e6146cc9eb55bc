export const MAX_ATTEMPT_COUNT = 8;

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff; attemptCount is the number of failed attempts, from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

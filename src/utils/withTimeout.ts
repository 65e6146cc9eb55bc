export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** The operation is not cancelled, so a timed-out write may still commit. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

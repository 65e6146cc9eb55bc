import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from './retryPolicy';

export type StepResult = 'processed' | 'idle' | { retryDelayMs: number };

/** Repeats processNext, one call at a time, until it reports that the queue is idle. */
export class QueueWorker {
  private isEnabled = false;
  private isRunning = false;
  private hasNewWork = false;
  private shouldSkipBackoff = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly processNext: () => Promise<StepResult>,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Enables the worker, and ends a backoff that is in progress. */
  start(): void {
    this.isEnabled = true;
    this.shouldSkipBackoff = true;
    this.cancelRetry();
    this.requestRun();
  }

  stop(): void {
    this.isEnabled = false;
    this.cancelRetry();
  }

  /** Signals new work. A backoff that is in progress continues. */
  requestRun(): void {
    this.hasNewWork = true;
    if (!this.isRunning && !this.retryTimer) {
      this.runLoop();
    }
  }

  private async runLoop(): Promise<void> {
    this.isRunning = true;
    while (this.isEnabled && this.hasNewWork && !this.retryTimer) {
      this.hasNewWork = false;
      this.shouldSkipBackoff = false;
      const result = await this.runStep();
      if (result === 'processed') {
        this.hasNewWork = true;
      } else if (result !== 'idle' && this.isEnabled && !this.shouldSkipBackoff) {
        this.retryTimer = setTimeout(() => this.start(), result.retryDelayMs);
      }
    }
    this.isRunning = false;
  }

  private async runStep(): Promise<StepResult> {
    try {
      return await this.processNext();
    } catch (error) {
      // processNext handles network failures, so this is a local fault such as a full disk.
      this.reportError(error);
      return { retryDelayMs: getRetryDelayMs(MAX_ATTEMPT_COUNT) };
    }
  }

  private cancelRetry(): void {
    if (this.retryTimer) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }
}

import { getErrorCode } from './errorCodes';

const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

/** Omits the error's message, which can quote what a user typed. */
export function buildCrashReport(error: unknown): { errorName: string; stackFrames: string[] } {
  if (!(error instanceof Error)) {
    return { errorName: `Thrown ${typeof error}`, stackFrames: [] };
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    errorName: [error.name, getErrorCode(error)].filter(Boolean).join(' '),
    stackFrames: stackLines.filter(line => STACK_FRAME_PATTERN.test(line)).map(line => line.trim()),
  };
}

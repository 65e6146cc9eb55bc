import { TimeoutError } from './withTimeout';

/** The lite SDK reports an unreachable server as unknown, and a callable reports it as internal. */
const NETWORK_ERROR_CODES = new Set([
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'unauthenticated',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'functions/unauthenticated',
  'auth/network-request-failed',
]);

/** Production reports the first code where the emulator reports the other two. */
const CREDENTIAL_ERROR_CODES = new Set([
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
]);

export function getErrorCode(error: unknown): string | null {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' ? code : null;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof TimeoutError || NETWORK_ERROR_CODES.has(getErrorCode(error) ?? '');
}

export function isCredentialError(error: unknown): boolean {
  return CREDENTIAL_ERROR_CODES.has(getErrorCode(error) ?? '');
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

import type { TFunction } from 'i18next';
import { CommandError, type Rejection } from '../../domain/commands/CommandError';
import { getErrorCode, isNetworkError } from '../utils/errorCodes';

/** Returns the message that the user sees for any thrown value. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof CommandError) {
    return translateRejection(t, error);
  }
  if (isNetworkError(error)) {
    return t('common.networkError');
  }
  switch (getErrorCode(error)) {
    // Production reports invalid-credential for both of the next two.
    case 'auth/invalid-credential':
    case 'auth/wrong-password':
    case 'auth/user-not-found':
      return t('account.wrongCredentials');
    case 'auth/email-already-in-use':
      return t('account.emailInUse');
    case 'auth/invalid-email':
      return t('common.validation.email');
    case 'auth/too-many-requests':
      return t('account.tooManyAttempts');
    case 'auth/user-disabled':
      return t('account.accountDisabled');
    case 'permission-denied':
      return t('errors.permission_denied');
    default:
      return t('common.unexpectedError');
  }
}

export function translateRejection(t: TFunction, { code, parameters }: Rejection): string {
  return t([`errors.${code}`, 'common.unexpectedError'], { replace: parameters });
}

import type { TFunction } from 'i18next';
import { CommandError, type Rejection } from '../../domain/commands/CommandError';
import { getErrorCode, isCredentialError, isNetworkError } from '../utils/errorCodes';

/** Returns the message that the user sees for any thrown value. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof CommandError) {
    return translateRejection(t, error);
  }
  if (isNetworkError(error)) {
    return t('common.networkError');
  }
  if (isCredentialError(error)) {
    return t('account.wrongCredentials');
  }
  switch (getErrorCode(error)) {
    case 'auth/email-already-in-use':
      return t('account.emailInUse');
    case 'auth/invalid-email':
      return t('common.validation.email');
    case 'auth/weak-password':
    case 'auth/password-does-not-meet-requirements':
      return t('account.weakPassword');
    case 'auth/user-token-expired':
      return t('account.sessionExpired');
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

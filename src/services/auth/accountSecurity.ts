import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  updatePassword,
} from 'firebase/auth';
import { z } from 'zod';
import { CommandError } from '../../../domain/commands/CommandError';
import { isCredentialError } from '../../utils/errorCodes';
import { ServerConnection } from '../firebase/ServerConnection';

export const emailStatusSchema = z.object({ email: z.string(), isVerified: z.boolean() });

export function fetchEmailStatus(
  connection: ServerConnection,
): Promise<z.infer<typeof emailStatusSchema>> {
  return connection.sendRequest(async user => {
    await user.reload();
    return { email: user.email ?? '', isVerified: user.emailVerified };
  });
}

export function sendVerificationEmail(
  connection: ServerConnection,
  language: string,
): Promise<void> {
  connection.firebase.auth.languageCode = language;
  return connection.sendRequest(user => sendEmailVerification(user));
}

/** Signs in again, which also renews the token's auth_time. */
export async function verifyPassword(
  connection: ServerConnection,
  password: string,
): Promise<void> {
  try {
    await connection.sendRequest(user =>
      reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
    );
  } catch (error) {
    throw isCredentialError(error) ? new CommandError('password_incorrect') : error;
  }
}

export async function changePassword(
  connection: ServerConnection,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await verifyPassword(connection, currentPassword);
  await connection.sendRequest(user => updatePassword(user, newPassword));
}

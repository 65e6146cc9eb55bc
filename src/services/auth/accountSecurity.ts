import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  updatePassword,
} from 'firebase/auth';
import { z } from 'zod';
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

export function sendVerificationEmail(connection: ServerConnection): Promise<void> {
  return connection.sendRequest(user => sendEmailVerification(user));
}

/** Signs in again, which also renews the token's auth_time. */
export async function verifyPassword(
  connection: ServerConnection,
  password: string,
): Promise<void> {
  await connection.sendRequest(user =>
    reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
  );
}

export async function changePassword(
  connection: ServerConnection,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await verifyPassword(connection, currentPassword);
  await connection.sendRequest(user => updatePassword(user, newPassword));
}

import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../database/getDatabase';

export async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth(getAdminApp()).deleteUser(uid);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

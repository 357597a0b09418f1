import type { UserRecord } from 'firebase-admin/auth';

import { auth } from '../common/firebase';

export async function findAuthUser(email: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0];
}

/** Succeeds when the Auth user is already deleted. */
export async function deleteAuthUser(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

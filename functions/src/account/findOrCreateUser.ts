import { userSchema, type User } from '@saltchuck/domain';

import { deletionRequests, getUserReference } from '../common/collections';
import { auth } from '../common/firebase';
import { runUserTransaction } from '../common/users';
import { deleteAuthUser, findAuthUserId } from './authUsers';

async function findOrCreateAuthUserId(email: string): Promise<string> {
  const existingUserId = await findAuthUserId(email);
  if (existingUserId !== undefined) {
    const deletionRequest = await deletionRequests.doc(existingUserId).get();
    if (!deletionRequest.exists) return existingUserId;
    // Releases the address for a new user id. The old id's documents still await erasure.
    await deleteAuthUser(existingUserId);
  }
  const { uid } = await auth.createUser({ email, emailVerified: true });
  return uid;
}

export async function findOrCreateUser(email: string): Promise<User> {
  const userId = await findOrCreateAuthUserId(email);
  return runUserTransaction(userId, async (transaction) => {
    const snapshot = await transaction.get(getUserReference(userId));
    if (snapshot.exists) return userSchema.parse(snapshot.data());

    const user: User = {
      id: userId,
      email,
      role: 'angler',
      enhancedOptIn: false,
      createdAt: new Date().toISOString(),
    };
    transaction.create(snapshot.ref, user);
    return user;
  });
}

import { userSchema, type User } from '@saltchuck/domain';

import { deletionRequests, getUserReference } from '../common/collections';
import { auth } from '../common/firebase';
import { runUserTransaction } from '../common/users';
import { deleteAuthUser, findAuthUser } from './authUsers';

async function findOrCreateAuthUserId(email: string): Promise<string> {
  const authUser = await findAuthUser(email);
  if (authUser) {
    const deletionRequest = await deletionRequests.doc(authUser.uid).get();
    // An unverified address was set through the Auth API, by someone who may not own it.
    if (authUser.emailVerified && !deletionRequest.exists) return authUser.uid;
    // Releases the address for a new user id, and leaves the old id's documents unchanged.
    await deleteAuthUser(authUser.uid);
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

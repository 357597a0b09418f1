import { COLLECTIONS, USER_COLLECTIONS } from '@saltchuck/domain';

/** Returns the `userId` of a path that begins with `users/{userId}/`. */
export function getUserId(documentPath: string): string {
  const [collectionName, userId] = documentPath.split('/');
  if (collectionName !== COLLECTIONS.users || !userId) {
    throw new Error(`documentPath "${documentPath}" is not under a user document`);
  }
  return userId;
}

export function getUserDocumentPath(
  userId: string,
  collectionName: keyof typeof USER_COLLECTIONS,
  documentId: string,
): string {
  return `${COLLECTIONS.users}/${userId}/${USER_COLLECTIONS[collectionName]}/${documentId}`;
}

export function getDeletionRequestPath(userId: string): string {
  return `${COLLECTIONS.deletionRequests}/${userId}`;
}

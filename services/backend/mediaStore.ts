import { COLLECTIONS, USER_COLLECTIONS } from '@saltchuck/domain';

/** Remote storage of photos, by the key from `getMediaKey`. The caller applies the timeout. */
export interface MediaStore {
  put(key: string, file: Uint8Array): Promise<void>;
  /** Returns `undefined` when `key` does not exist. */
  get(key: string): Promise<Uint8Array | undefined>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

export function getMediaKey(userId: string, photoKey: string): string {
  return `${COLLECTIONS.users}/${userId}/${USER_COLLECTIONS.photos}/${photoKey}`;
}

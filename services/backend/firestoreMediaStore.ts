import { Bytes, deleteDoc, doc, getDoc, setDoc, type Firestore } from 'firebase/firestore/lite';

import type { MediaStore } from './mediaStore';

/** Keeps each photo in one document, whose path is the key. */
export function createFirestoreMediaStore(firestore: Firestore): MediaStore {
  return {
    put: (key, file) => setDoc(doc(firestore, key), { bytes: Bytes.fromUint8Array(file) }),
    async get(key) {
      const bytes: Bytes | undefined = (await getDoc(doc(firestore, key))).get('bytes');
      return bytes?.toUint8Array();
    },
    delete: (key) => deleteDoc(doc(firestore, key)),
  };
}

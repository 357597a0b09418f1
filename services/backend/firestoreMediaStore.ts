import { Bytes, deleteDoc, doc, getDoc, setDoc, type Firestore } from 'firebase/firestore/lite';

import type { MediaStore } from './mediaStore';

/** Keeps each photo in one document, whose path is the key. */
export function createFirestoreMediaStore(getFirestore: () => Firestore): MediaStore {
  return {
    put: (key, file) => setDoc(doc(getFirestore(), key), { bytes: Bytes.fromUint8Array(file) }),
    async get(key) {
      const bytes: Bytes | undefined = (await getDoc(doc(getFirestore(), key))).get('bytes');
      return bytes?.toUint8Array();
    },
    delete: (key) => deleteDoc(doc(getFirestore(), key)),
  };
}

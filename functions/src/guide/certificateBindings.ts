import type { Transaction } from 'firebase-admin/firestore';

import { certificateBindings, deletionRequests } from '../common/collections';
import { createRefusal } from '../common/refusals';

export async function deleteCertificateBindings(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const bindings = await transaction.get(certificateBindings.where('userId', '==', userId));
  for (const binding of bindings.docs) transaction.delete(binding.ref);
}

/** Binds the certificate to `userId` and releases the certificate that the user held before. */
export async function bindCertificate(
  transaction: Transaction,
  userId: string,
  certificateNumber: string,
): Promise<void> {
  const binding = await transaction.get(certificateBindings.doc(certificateNumber));
  const boundUserId: string | undefined = binding.get('userId');
  if (boundUserId === userId) return;
  if (boundUserId !== undefined) {
    const deletionRequest = await transaction.get(deletionRequests.doc(boundUserId));
    if (!deletionRequest.exists) {
      throw createRefusal('certificateInUse', `${certificateNumber} is bound to another account`);
    }
  }
  await deleteCertificateBindings(transaction, userId);
  transaction.set(binding.ref, { userId });
}

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { defineUserCallable } from '../common/callable';
import { getUserCollection } from '../common/collections';
import { licensingApiKey } from '../common/parameters';
import { createRefusal } from '../common/refusals';
import { runUserTransaction } from '../common/users';
import { fetchLicence } from './licensingService';

function assertLicenceLinked(snapshot: DocumentSnapshot): void {
  if (!snapshot.exists) {
    throw createRefusal('recordNotFound', `Licence ${snapshot.id} is not linked to this account`);
  }
}

export const refreshLicence = defineUserCallable(
  'refreshLicence',
  { secrets: [licensingApiKey] },
  async ({ licenceId }, { userId }) => {
    const reference = getUserCollection(userId, 'licences').doc(licenceId);
    assertLicenceLinked(await reference.get());

    const licence = await fetchLicence(userId, licenceId);
    await runUserTransaction(userId, async (transaction) => {
      // The licence can be unlinked while the request is in flight.
      assertLicenceLinked(await transaction.get(reference));
      if (licence) transaction.set(reference, licence);
      else transaction.delete(reference);
    });
    if (!licence) {
      throw createRefusal('licenceNotFound', `The licensing service has no licence ${licenceId}`);
    }
    return licence;
  },
);

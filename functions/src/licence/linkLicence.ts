import { defineUserCallable } from '../common/callable';
import { getUserCollection } from '../common/collections';
import { hashKey, licensingApiKey } from '../common/parameters';
import { createRefusal } from '../common/refusals';
import { runUserTransaction } from '../common/users';
import { createScheduledAssignments } from '../survey/createScheduledAssignments';
import { lookUpLicence } from './licensingService';

export const linkLicence = defineUserCallable(
  'linkLicence',
  { secrets: [hashKey, licensingApiKey] },
  async (details, { userId }) => {
    const licence = await lookUpLicence(userId, details);
    if (!licence) {
      throw createRefusal('licenceNotFound', 'No licence matches number, surname and dateOfBirth');
    }
    await runUserTransaction(userId, async (transaction) => {
      await createScheduledAssignments(transaction, userId, licence.number);
      transaction.set(getUserCollection(userId, 'licences').doc(licence.id), licence);
    });
    return licence;
  },
);

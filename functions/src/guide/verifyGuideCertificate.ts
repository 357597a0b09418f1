import { defineUserCallable } from '../common/callable';
import { getUserReference } from '../common/collections';
import { hashKey, licensingApiKey } from '../common/parameters';
import { createRefusal } from '../common/refusals';
import { readUser, runUserTransaction } from '../common/users';
import { lookUpCertificate } from '../licence/licensingService';
import { bindCertificate } from './certificateBindings';

export const verifyGuideCertificate = defineUserCallable(
  'verifyGuideCertificate',
  { secrets: [hashKey, licensingApiKey] },
  async (details, { userId }) => {
    const certificate = await lookUpCertificate(userId, details);
    if (!certificate) {
      throw createRefusal('certificateNotFound', 'No certificate matches number and surname');
    }
    return runUserTransaction(userId, async (transaction) => {
      const user = await readUser(transaction, userId);
      await bindCertificate(transaction, userId, certificate.number);
      const guideFields = { role: 'guide', guideCertNumber: certificate.number } as const;
      transaction.update(getUserReference(userId), guideFields);
      return { ...user, ...guideFields };
    });
  },
);

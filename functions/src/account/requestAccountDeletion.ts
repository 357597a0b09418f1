import { defineUserCallable } from '../common/callable';
import { deletionRequests } from '../common/collections';
import { runUserTransaction } from '../common/users';

/** A repeated request changes nothing and is refused with `accountDeleted`, like any other call. */
export const requestAccountDeletion = defineUserCallable(
  'requestAccountDeletion',
  {},
  (_request, { userId }) =>
    runUserTransaction(userId, async (transaction) => {
      const requestedAt = new Date().toISOString();
      transaction.create(deletionRequests.doc(userId), { requestedAt, status: 'pending' });
      return { requestedAt };
    }),
);

import { definePublicCallable } from '../common/callable';
import { deletionRequests } from '../common/collections';
import { assertNoDeletionRequest } from '../common/users';

/** Needs no ID token, because a phone cannot get one once its Auth user is erased. */
export const checkAccountDeletion = definePublicCallable(
  'checkAccountDeletion',
  {},
  async ({ userId }) => {
    assertNoDeletionRequest(await deletionRequests.doc(userId).get());
    return {};
  },
);

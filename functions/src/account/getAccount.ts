import { userSchema } from '@saltchuck/domain';

import { defineUserCallable } from '../common/callable';
import { getUserReference } from '../common/collections';

export const getAccount = defineUserCallable('getAccount', {}, async (_request, { userId }) => {
  const snapshot = await getUserReference(userId).get();
  return userSchema.parse(snapshot.data());
});

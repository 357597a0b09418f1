import { defineUserCallable } from '../common/callable';
import { getUserCollection } from '../common/collections';

/** Survey assignments remain, because a survey can be due after its licence has expired. */
export const unlinkLicence = defineUserCallable(
  'unlinkLicence',
  {},
  async ({ licenceId }, { userId }) => {
    await getUserCollection(userId, 'licences').doc(licenceId).delete();
    return {};
  },
);

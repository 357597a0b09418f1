import { findOrCreateUser } from '../account/findOrCreateUser';
import { definePublicCallable } from '../common/callable';
import { auth } from '../common/firebase';
import { hashKey } from '../common/parameters';
import { resetRateLimit } from '../common/rateLimit';
import { createRefusal } from '../common/refusals';
import { redeemSignInCode } from './signInCodes';

export const verifySignInCode = definePublicCallable(
  'verifySignInCode',
  { secrets: [hashKey] },
  async ({ email, code }) => {
    const result = await redeemSignInCode(email, code);
    if (result !== 'accepted') throw createRefusal(result, `Sign-in code rejected: ${result}`);

    await resetRateLimit('signInByEmail', email);
    const user = await findOrCreateUser(email);
    return { customToken: await auth.createCustomToken(user.id), user };
  },
);

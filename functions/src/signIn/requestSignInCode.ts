import { definePublicCallable } from '../common/callable';
import { hashKey, hourlyLimitPerIp, smtpUrl } from '../common/parameters';
import { enforceRateLimit } from '../common/rateLimit';
import { sendSignInMail } from './sendSignInMail';
import { issueSignInCode } from './signInCodes';

const HOURLY_LIMIT_PER_EMAIL = 5;

/** Never reads the account, so the response is the same for known and unknown addresses. */
export const requestSignInCode = definePublicCallable(
  'requestSignInCode',
  { secrets: [hashKey, smtpUrl] },
  async ({ email }, { ipAddress }) => {
    await enforceRateLimit('signInByIp', ipAddress, hourlyLimitPerIp.value());
    await enforceRateLimit('signInByEmail', email, HOURLY_LIMIT_PER_EMAIL);
    await sendSignInMail(email, await issueSignInCode(email));
    return {};
  },
);

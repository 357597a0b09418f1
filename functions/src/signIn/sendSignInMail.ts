import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@saltchuck/domain';
import { withTimeout } from 'es-toolkit/promise';

import { mailFrom, smtpUrl, upstreamTimeoutMs } from '../common/parameters';
import { callUpstream } from '../common/upstream';

export async function sendSignInMail(email: string, code: string): Promise<void> {
  // Every function loads this bundle at cold start, and only this one needs nodemailer.
  const { createTransport } = await import('nodemailer');
  const message = {
    from: mailFrom.value(),
    to: email,
    subject: `${code} is your Saltchuck sign-in code`,
    text: [
      `Your Saltchuck sign-in code is ${code}.`,
      `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you didn't ask for a code, you can ignore this message.",
    ].join('\n\n'),
  };
  await callUpstream('the SMTP server', () =>
    withTimeout(
      () => createTransport(smtpUrl.value()).sendMail(message),
      upstreamTimeoutMs.value(),
    ),
  );
}

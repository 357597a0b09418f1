import { once } from 'node:events';

import express, { type RequestHandler } from 'express';

import { FUNCTION_SECRETS } from '../stack/functionParameters';
import { LOOPBACK_HOST, PORTS } from '../stackConfig';
import { faultRouter } from './faults';
import { licensingRouter } from './licensing';
import { createSmtpServer, inboxRouter, type MailMessage } from './mail';
import { reportingRouter } from './reporting';
import { environmentCanadaRouter } from './weather/environmentCanada';
import { openMeteoRouter } from './weather/openMeteo';

function requireApiKey(apiKey: string): RequestHandler {
  return (request, response, next) => {
    if (request.get('Authorization') === `Bearer ${apiKey}`) next();
    else response.sendStatus(401);
  };
}

/** Starts the HTTP and SMTP listeners, which run until the process exits. */
export async function startStandIns(onMail?: (message: MailMessage) => void): Promise<void> {
  const httpServer = express()
    .use(express.json({ limit: '1mb' }))
    .use('/licensing', requireApiKey(FUNCTION_SECRETS.LICENSING_API_KEY))
    .use('/reporting', requireApiKey(FUNCTION_SECRETS.REPORTING_API_KEY))
    .use(faultRouter, inboxRouter, licensingRouter, reportingRouter)
    .use(openMeteoRouter, environmentCanadaRouter)
    .listen(PORTS.standIns, LOOPBACK_HOST);
  const smtpServer = createSmtpServer(onMail)
    .on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`))
    .listen(PORTS.smtp, LOOPBACK_HOST);
  await Promise.all([once(httpServer, 'listening'), once(smtpServer, 'listening')]);
}

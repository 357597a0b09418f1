import { buffer } from 'node:stream/consumers';

import { getFisheryTime } from '@saltchuck/domain';
import { escape } from 'es-toolkit/string';
import { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  code?: string;
  receivedAt: Date;
}

/** Newest first. */
const messages: MailMessage[] = [];

async function receiveMessage(stream: SMTPServerDataStream): Promise<MailMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const code = /\b\d{6}\b/.exec(text)?.[0];
  const message = { to: to?.[0]?.address ?? '', subject, text, code, receivedAt: new Date() };
  messages.unshift(message);
  return message;
}

export function createSmtpServer(onMessage?: (message: MailMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      // Lets a test cause a delivery failure.
      callback(address.endsWith('.invalid') ? new Error(`Unknown domain in ${address}`) : null);
    },
    onData(stream, _session, callback) {
      receiveMessage(stream)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
}

function renderMessage({ to, subject, text, receivedAt }: MailMessage): string {
  return `<article>
    <h2>${escape(subject)}</h2>
    <small>To ${escape(to)} at ${getFisheryTime(receivedAt)}</small>
    <p>${escape(text)}</p>
  </article>`;
}

function renderInbox(): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <meta http-equiv="refresh" content="5">
    <title>Saltchuck dev inbox</title>
    <style>
      body { font-family: system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
      article { border-top: 1px solid lightgrey }
      p { white-space: pre-line }
    </style>
    <h1>Dev inbox</h1>
    ${messages.map(renderMessage).join('') || '<p>No mail yet. Ask for a code in the app.</p>'}`;
}

export const inboxRouter = Router()
  .get('/inbox', (_request, response) => {
    response.send(renderInbox());
  })
  .get('/inbox/latestCode', ({ query }, response) => {
    const email = String(query.email).toLowerCase();
    const code = messages.find(({ to }) => to === email)?.code;
    if (code) response.json({ code });
    else response.status(404).json({ error: `No sign-in code was mailed to ${email}` });
  });

import { once } from 'node:events';
import { json, text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '../../../functions/src/contracts/signIn';
import { LOOPBACK_HOST } from '../addresses';
import { startFakeHttpServer } from './httpServer';
import { MessageLog } from './messageLog';
import { FAKE_HTTP_PORTS, FAKE_SMTP_PORT } from './ports';

export const FAKE_SMS_GATEWAY_TOKEN = 'fake-sms-gateway-token';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);
const smsRequestSchema = z.strictObject({ to: z.string(), text: z.string() });

export interface CodeMessage {
  to: string;
  text: string;
  code: string | undefined;
}

/** Records and prints a message. Returns false if a fault was scheduled for it. */
function receiveMessage(log: MessageLog, to: string, text: string): boolean {
  const message: CodeMessage = { to, text, code: text.match(CODE_PATTERN)?.[0] };
  if (log.recordMessage(message)) return false;
  console.log(`Sign-in code for ${to}: ${message.code}`);
  return true;
}

export async function startFakeSmsServer(): Promise<void> {
  const log = new MessageLog();
  await startFakeHttpServer(FAKE_HTTP_PORTS.sms, log, {
    'POST /messages': async (request, response) => {
      if (request.headers.authorization !== `Bearer ${FAKE_SMS_GATEWAY_TOKEN}`) {
        response.writeHead(401).end();
        return;
      }
      const { to, text } = smsRequestSchema.parse(await json(request));
      response.writeHead(receiveMessage(log, to, text) ? 202 : 503).end();
    },
  });
}

/** Returns the body of a single-part message, without quoted-printable soft line breaks. */
function extractBody(rawMessage: string): string {
  return rawMessage.slice(rawMessage.indexOf('\r\n\r\n')).replaceAll('=\r\n', '').trim();
}

export async function startFakeEmailServer(): Promise<void> {
  const log = new MessageLog();
  await startFakeHttpServer(FAKE_HTTP_PORTS.email, log);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      readText(stream).then((rawMessage) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const isAccepted = receiveMessage(log, to, extractBody(rawMessage));
        callback(isAccepted ? null : new Error('Scheduled fault'));
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Fake SMTP server: ${error.message}`));
  await once(smtpServer.listen(FAKE_SMTP_PORT, LOOPBACK_HOST), 'listening');
}

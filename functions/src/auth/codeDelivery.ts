import { createTransport } from 'nodemailer';

import { SIGN_IN_CODE_VALIDITY_MINUTES } from '../contracts/signIn.ts';
import { readEnvironment } from '../environment.ts';

const DELIVERY_TIMEOUT_MS = 15_000;

export type CodeSender = (recipient: string, code: string) => Promise<void>;

function formatCodeMessage(code: string): string {
  return `${code} is your Cirro sign-in code. It works for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Don't share it with anyone.`;
}

export function createEmailSender(): CodeSender {
  const { SMTP_URL, SMTP_FROM } = readEnvironment('emailCode');
  return async (email, code) => {
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: DELIVERY_TIMEOUT_MS,
      greetingTimeout: DELIVERY_TIMEOUT_MS,
      socketTimeout: DELIVERY_TIMEOUT_MS,
    });
    await transport.sendMail({
      from: SMTP_FROM,
      to: email,
      subject: 'Your Cirro sign-in code',
      text: `${formatCodeMessage(code)}\n\nIf you didn't ask for a code, you can ignore this e-mail.`,
    });
  };
}

export function createSmsSender(): CodeSender {
  const { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN } = readEnvironment('phoneCode');
  return async (phoneNumber, code) => {
    const { ok, status, body } = await fetch(SMS_GATEWAY_URL, {
      method: 'POST',
      headers: { Authorization: `Bearer ${SMS_GATEWAY_TOKEN}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ to: phoneNumber, text: formatCodeMessage(code) }),
      redirect: 'error',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await body?.cancel();
    if (!ok) throw Object.assign(new Error(`SMS_GATEWAY_URL returned ${status}`), { status });
  };
}

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../scripts/childProcesses';
import { LOOPBACK_HOST, PREVIEW_PORT } from './addresses';
import { createFakeAiEnvironment } from './fakes/aiServer';
import { FAKE_SMS_GATEWAY_TOKEN } from './fakes/codeServers';
import { FAKE_HTTP_PORTS, FAKE_SMTP_PORT } from './fakes/ports';

type Variables = Record<string, string>;

const SECRET_NAMES = ['HASH_SECRET', 'SMTP_URL', 'SMS_GATEWAY_TOKEN', 'AI_API_KEY'];
/** Every local client has the same address, so the production limits would block repeated runs. */
const CALLER_HOURLY_LIMIT = '1000000';
/** Short, because a stalled stream occupies one of the emulator's few parallel requests. */
const FAKE_AI_IDLE_TIMEOUT_MS = '8000';

/** Selects the real provider if the shell sets AI_BASE_URL, and the fake otherwise. */
function createAiEnvironment(): Variables {
  const fakeVariables = createFakeAiEnvironment(`http://${LOOPBACK_HOST}:${FAKE_HTTP_PORTS.ai}`);
  const shellVariables = process.env;
  if (!shellVariables.AI_BASE_URL) {
    return { ...fakeVariables, AI_IDLE_TIMEOUT_MS: FAKE_AI_IDLE_TIMEOUT_MS };
  }
  return Object.fromEntries(
    Object.keys(fakeVariables).map((name) => {
      const value = shellVariables[name];
      if (!value) throw new Error(`${name} must be set when AI_BASE_URL is set`);
      return [name, value];
    }),
  );
}

export function createFunctionsEnvironment() {
  return {
    HASH_SECRET: 'hash-secret-for-local-development-only',
    CALLER_CODES_PER_HOUR: CALLER_HOURLY_LIMIT,
    CALLER_SIGN_INS_PER_HOUR: CALLER_HOURLY_LIMIT,
    AUTH_PROVIDERS: 'password,google,apple',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${FAKE_SMTP_PORT}`,
    SMTP_FROM: 'Cirro <no-reply@example.com>',
    SMS_GATEWAY_URL: `http://${LOOPBACK_HOST}:${FAKE_HTTP_PORTS.sms}/messages`,
    SMS_GATEWAY_TOKEN: FAKE_SMS_GATEWAY_TOKEN,
    PASSKEY_RP_ID: 'localhost',
    PASSKEY_ORIGINS: `http://localhost:${PREVIEW_PORT}`,
    ...createAiEnvironment(),
  };
}

/** The CLI asks Secret Manager for each declared secret that `.secret.local` lacks. */
export function writeLocalSecrets(variables: Variables): void {
  const lines = SECRET_NAMES.map((name) => `${name}=${JSON.stringify(variables[name])}\n`);
  const filePath = path.join(PROJECT_DIRECTORY, 'functions', '.secret.local');
  writeFileSync(filePath, lines.join(''), { mode: 0o600 });
}

import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it, vi } from 'vitest';

import '~/dev/backend/adminSdk';
import { createFunctionsEnvironment } from '~/dev/backend/functionsEnvironment';
import { authRouter } from '~/functions/src/auth/router';

import { startHandlerServer } from './support/handlerServer';
import { waitForStableRateLimitWindow } from './support/time';
import { createUniqueEmail } from './support/users';

// The emulator suite raises these limits, so the handler runs in this process with low ones.
let server;

beforeEach(async () => {
  vi.stubEnv('CALLER_CODES_PER_HOUR', '2');
  vi.stubEnv('CALLER_SIGN_INS_PER_HOUR', '2');
  // A new secret gives each test its own counters.
  vi.stubEnv('HASH_SECRET', randomUUID());
  for (const name of ['SMTP_URL', 'SMTP_FROM'])
    vi.stubEnv(name, createFunctionsEnvironment()[name]);
  server = await startHandlerServer(authRouter);
  await waitForStableRateLimitWindow();
  return server.stop;
});

/** Sends one request for each X-Forwarded-For value, each for a new recipient. */
async function collectStatuses(name, fields, headerValues) {
  const statuses = [];
  for (const value of headerValues) {
    const body = { email: createUniqueEmail(), ...fields };
    const { status } = await server.post(name, body, { headers: { 'X-Forwarded-For': value } });
    statuses.push(status);
  }
  return statuses;
}

it('limits the codes that one caller sends, and not those of another caller', async () => {
  const headerValues = ['127.0.0.2', '127.0.0.2', '127.0.0.2', '127.0.0.3'];

  expect(await collectStatuses('sendEmailCode', {}, headerValues)).toEqual([200, 200, 429, 200]);
});

it('ignores addresses that the caller prepends', async () => {
  const headerValues = ['127.0.0.2', '127.0.0.3, 127.0.0.2', '127.0.0.4, 127.0.0.2'];

  expect(await collectStatuses('sendEmailCode', {}, headerValues)).toEqual([200, 200, 429]);
});

it('limits the attempts of one caller across recipients', async () => {
  const headerValues = ['127.0.0.2', '127.0.0.2', '127.0.0.2'];

  const statuses = await collectStatuses('verifyEmailCode', { code: '000000' }, headerValues);

  expect(statuses).toEqual([400, 400, 429]);
});

import { describe, expect, it } from 'vitest';

import { adminAuth, adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction } from '~/dev/backend/emulatorClient';

import { hashSubject, readDocument } from './support/documents';
import { readCodeMessages, readLatestCode, scheduleDeliveryFailure } from './support/fakes';
import { countOutcomes, countSequentialOutcomes } from './support/outcomes';
import { createUniqueEmail, createUniquePhoneNumber, exchangeCustomToken } from './support/users';

const CHANNELS = [
  {
    name: 'e-mail code',
    createRecipient: createUniqueEmail,
    sendCode: (email) => callFunction('sendEmailCode', { email }),
    verifyCode: (email, code) => callFunction('verifyEmailCode', { email, code }),
    accountField: 'email',
  },
  {
    name: 'phone code',
    createRecipient: createUniquePhoneNumber,
    sendCode: (phoneNumber) => callFunction('sendPhoneCode', { phoneNumber }),
    verifyCode: (phoneNumber, code) => callFunction('verifyPhoneCode', { phoneNumber, code }),
    accountField: 'phoneNumber',
  },
];
const INVALID_CODE = { status: 400, code: 'invalidCode' };

describe.each(CHANNELS)('$name', ({ createRecipient, sendCode, verifyCode, accountField }) => {
  async function requestCode(recipient = createRecipient()) {
    await sendCode(recipient);
    const code = await readLatestCode(recipient);
    const wrongCode = code === '000000' ? '000001' : '000000';
    return { recipient, code, wrongCode, codePath: `signInCodes/${hashSubject(recipient)}` };
  }

  async function signInWithCode(recipient) {
    const { code } = await requestCode(recipient);
    return exchangeCustomToken(await verifyCode(recipient, code));
  }

  it('creates an account on the first sign-in', async () => {
    const recipient = createRecipient();

    const { uid } = await signInWithCode(recipient);

    expect(await adminAuth.getUser(uid)).toHaveProperty(accountField, recipient);
  });

  it('signs in to the same account the second time', async () => {
    const recipient = createRecipient();
    const { uid } = await signInWithCode(recipient);

    expect(await signInWithCode(recipient)).toMatchObject({ uid });
  });

  it('responds identically for a known and an unknown recipient', async () => {
    const knownRecipient = createRecipient();
    await signInWithCode(knownRecipient);

    expect([await sendCode(knownRecipient), await sendCode(createRecipient())]).toEqual([{}, {}]);
  });

  it('stores neither the code nor the recipient', async () => {
    const { codePath } = await requestCode();

    expect(await readDocument(codePath)).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      deleteAt: expect.anything(),
    });
  });

  it('sets the expiry 10 minutes ahead', async () => {
    const { codePath } = await requestCode();

    const { deleteAt } = await readDocument(codePath);

    expect(Math.round((deleteAt.toMillis() - Date.now()) / 60_000)).toBe(10);
  });

  it('rejects an expired code', async () => {
    const { recipient, code, codePath } = await requestCode();
    await adminFirestore.doc(codePath).update({ deleteAt: new Date() });

    await expect(verifyCode(recipient, code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const { recipient, code } = await requestCode();

    const outcomes = await countOutcomes([
      verifyCode(recipient, code),
      verifyCode(recipient, code),
    ]);

    expect(outcomes).toEqual({ ok: 1, invalidCode: 1 });
  });

  it("rejects another recipient's code", async () => {
    const { code } = await requestCode();

    await expect(verifyCode(createRecipient(), code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const { recipient, code, wrongCode } = await requestCode();
    await countSequentialOutcomes(4, () => verifyCode(recipient, wrongCode));

    expect(await verifyCode(recipient, code)).toEqual({ customToken: expect.any(String) });
  });

  it.each([5, 20])('uses exactly 5 attempts for %i concurrent wrong codes', async (length) => {
    const { recipient, code, wrongCode, codePath } = await requestCode();

    const calls = Array.from({ length }, () => verifyCode(recipient, wrongCode));

    expect(await countOutcomes(calls)).toEqual({ invalidCode: length });
    expect(await readDocument(codePath)).toMatchObject({ attemptCount: 5 });
    await expect(verifyCode(recipient, code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('sends one recipient at most 5 codes an hour', async () => {
    const recipient = createRecipient();

    const outcomes = await countSequentialOutcomes(6, () => sendCode(recipient));

    expect(outcomes).toEqual({ ok: 5, rateLimited: 1 });
    expect(await readCodeMessages(recipient)).toHaveLength(5);
  });

  it('reports a failed delivery', async () => {
    const recipient = createRecipient();
    await scheduleDeliveryFailure(recipient);

    await expect(sendCode(recipient)).rejects.toMatchObject({ code: 'deliveryFailed' });
  });
});
